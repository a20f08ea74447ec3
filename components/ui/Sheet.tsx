import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import type { Exit } from '@/hooks/useExit';

import { AboveKeyboard } from './AboveKeyboard';
import { centeredColumn } from './column';
import { Copy } from './Copy';
import { GlyphButton } from './GlyphButton';
import { Fill, Row, WrappingRow } from './layout';
import { Overlay } from './Overlay';
import { Backdrop } from './TapArea';
import { ToastSlot } from './ToastSlot';
import { useSwipeDown } from './useSwipeDown';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  exit: Exit;
  /** The operator asked to close: by swipe, backdrop, Close or Back. */
  onDismiss: () => void;
  onReady?: () => void;
  /** Whether the last field is being typed in. iOS does not scroll to a multiline input by itself. */
  isTypingAtEnd?: () => boolean;
  /** Stay in view while the content scrolls. */
  buttons?: ReactNode;
  /** Opens over the sheet, from inside it, because iOS cannot show two modals side by side. */
  dialog?: ReactNode;
}

// A toast sits just above the sheet or, where there is no room, over its top. It never moves it.
const Headroom = styled.View`
  flex: 1 0 0px;
  z-index: 1;
  pointer-events: box-none;
`;

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${size.sheetRadius}px;
  border-top-right-radius: ${size.sheetRadius}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 2px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Heading = styled(Row)`
  padding-start: ${size.gutter}px;
  padding-end: 5px;
`;

const Buttons = styled(WrappingRow)`
  padding: 10px ${size.gutter}px 12px;
`;

export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, exit, onDismiss, onReady, isTypingAtEnd, buttons, dialog, children } =
    props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (isTypingAtEnd?.()) scroller.current?.scrollToEnd();
  }, [isTypingAtEnd, room, needed]);

  const { swipe, dragged } = useSwipeDown(onDismiss);

  return (
    <Overlay
      kind="sheet"
      label={title}
      exit={exit}
      covered={Boolean(dialog)}
      onDismiss={onDismiss}
      onReady={onReady}
    >
      <AboveKeyboard>
        <Fill style={{ paddingTop: insets.top + 8 }}>
          <Backdrop onTap={onDismiss} />
          <Headroom>
            <ToastSlot />
          </Headroom>
          <GestureDetector gesture={swipe} enableContextMenu>
            <Animated.View style={[centeredColumn, { flexShrink: 1 }, dragged]}>
              <Panel style={{ paddingBottom: insets.bottom }}>
                <Grip />
                <Heading>
                  <Fill>
                    <Copy role="heading" $style="title">
                      {title}
                    </Copy>
                    {subtitle !== undefined && (
                      <Copy $style="detail" $color="subtle" numberOfLines={1}>
                        {subtitle}
                      </Copy>
                    )}
                  </Fill>
                  <GlyphButton glyph="x" label={t('action.close')} onPress={onDismiss} />
                </Heading>
                <ScrollView
                  ref={scroller}
                  keyboardShouldPersistTaps="handled"
                  // Content that fits leaves vertical drags to the swipe.
                  scrollEnabled={needed > room + 1}
                  onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
                  onContentSizeChange={(_, height) => setNeeded(height)}
                  contentContainerStyle={{
                    padding: size.gutter,
                    paddingTop: subtitle ? 10 : 0,
                    paddingBottom: buttons ? 6 : size.gutter,
                    gap: 8,
                  }}
                >
                  {children}
                </ScrollView>
                {buttons && <Buttons>{buttons}</Buttons>}
              </Panel>
            </Animated.View>
          </GestureDetector>
        </Fill>
      </AboveKeyboard>
      {dialog}
    </Overlay>
  );
}
