import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED: ViewStyle = { opacity: 0.6 };

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED]} />
  );
}
