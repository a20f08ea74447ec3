import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { isSecondTap } from './doubleTap';

const PRESSED: ViewStyle = { opacity: 0.6 };

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed. */
export function Tappable({ style, onPress, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => !isSecondTap(event) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
