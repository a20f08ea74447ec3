import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { motion } from '@/constants/theme';
import type { Exit } from '@/hooks/useExit';

import { TreeRoot } from './TreeRoot';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** A sheet is a modal route and slides; a popup opens over its screen and fades. */
  kind: 'sheet' | 'popup';
  exit: Exit;
  /** A dialog is open over it. */
  covered?: boolean;
  /** The Android back button, the Escape key or a screen reader's escape gesture. */
  onDismiss: () => void;
  /** Called as soon as an input inside can take the focus and raise the keyboard. */
  onReady?: () => void;
}

/** The library reports a modal hidden before iOS has taken it down and can show the next. */
const IOS_DISMISSAL_MS = 100;

const Scrim = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

/** The only use of react-native-modal. */
export function Overlay({
  label,
  kind,
  exit,
  covered,
  onDismiss,
  onReady,
  children,
}: OverlayProps): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const slides = kind === 'sheet';
  const inBrowser = Platform.OS === 'web';
  const waitsForIos = Platform.OS === 'ios' && !slides;
  // The library reads 0 as "use the default".
  const duration = useReducedMotion() ? 1 : motion[slides ? 'slide' : 'fade'];
  return (
    <Modal
      {...(inBrowser && { 'aria-label': label, 'aria-hidden': covered, onShow: onReady })}
      onModalShow={() => !inBrowser && onReady?.()}
      // On a phone a modal route already covers the screen, and iOS drops a second modal that opens
      // while the first is opening.
      coverScreen={inBrowser || !slides}

      isVisible={exit.open}
      onModalHide={waitsForIos ? () => setTimeout(exit.onHidden, IOS_DISMISSAL_MS) : exit.onHidden}
      onBackButtonPress={onDismiss}
      onAccessibilityEscape={onDismiss}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // The library's own backdrop reads `element.ref` on the web, which React 19 reports as an error.
      customBackdrop={<Scrim />}
      backdropOpacity={0.55}
      useNativeDriver={!inBrowser}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <TreeRoot>{children}</TreeRoot>
    </Modal>
  );
}
