import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { styled } from 'styled-components/native';

import { motion, size } from '@/constants/theme';
import type { Exit } from '@/hooks/useExit';

import { AboveKeyboard } from './AboveKeyboard';
import { centeredColumn } from './column';
import { Copy } from './Copy';
import { GlyphButton } from './GlyphButton';
import { Fill, Row, WrappingRow } from './layout';
import { Backdrop, Overlay } from './Overlay';
import { ToastSlot } from './ToastSlot';

const DISMISS_DISTANCE = 80;
/** A flick counts for the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  exit: Exit;
  /** The operator asked to close: by swipe, backdrop, Close or Back. */
  onDismiss: () => void;
  onReady?: () => void;
  /** Stay in view while the content scrolls. */
  buttons?: ReactNode;
  /** Opens over the sheet, from inside it, because iOS cannot show two modals side by side. */
  dialog?: ReactNode;
}

const Stage = styled.View`
  flex: 1;
  justify-content: flex-end;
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
  const { title, subtitle, exit, onDismiss, onReady, buttons, dialog, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);

  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetY(14)
    .failOffsetX([-24, 24])
    .onUpdate(({ translationY }) => {
      'worklet';
      drag.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, completed) => {
      'worklet';
      const far = translationY + velocityY * FLICK_SECONDS > DISMISS_DISTANCE;
      if (completed && far) scheduleOnRN(onDismiss);
      drag.set(withTiming(0, { duration: motion.slide }));
    });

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
        <Stage style={{ paddingTop: insets.top + 8 }}>
          <Backdrop onTap={onDismiss} />
          <ToastSlot />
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
        </Stage>
      </AboveKeyboard>
      {dialog}
    </Overlay>
  );
}
