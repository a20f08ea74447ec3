import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { isSecondTap } from './doubleTap';

/** Takes taps without being a control. Keyboards and screen readers have another way to do it. */
export function TapArea({ onTap, ...props }: ViewProps & { onTap: () => void }): ReactNode {
  return (
    <View
      {...props}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => !isSecondTap(event) && onTap()}
    />
  );
}

/** Takes the taps outside an overlay's panel. */
export const Backdrop = styled(TapArea)`
  position: absolute;
  top: 0;
  bottom: 0;
  start: 0;
  end: 0;
`;
