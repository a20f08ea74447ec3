import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';

import { AboveKeyboard } from './AboveKeyboard';
import { centeredColumn } from './column';
import { Fill } from './layout';
import { ToastSlot } from './ToastSlot';

interface ScreenProps extends PropsWithChildren {
  bar: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The height of a floating control that toasts must not cover. */
  toastLift?: number;
}

const Toasts = styled.View`
  position: absolute;
  start: 0;
  end: 0;
`;

const Footer = styled.View`
  border-top-width: ${size.border}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function Screen({ bar, footer, toastLift = 0, children }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      {bar}
      <Fill role="main">
        {children}
        <Toasts style={{ bottom: toastLift + (footer ? 0 : bottom) }}>
          <ToastSlot />
        </Toasts>
      </Fill>
      {footer && (
        <Footer style={{ paddingBottom: bottom }}>
          <View style={[centeredColumn, { paddingHorizontal: size.gutter, paddingVertical: 10 }]}>
            {footer}
          </View>
        </Footer>
      )}
    </AboveKeyboard>
  );
}
