import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';

/**
 * The top of a view tree: the app's, or a modal's, which inherits nothing from it. Sets the
 * direction here because `I18nManager` would need a restart.
 */
export function TreeRoot({ children }: PropsWithChildren): ReactNode {
  const { direction } = useTheme();
  const props: ViewProps & { dir?: string } =
    Platform.OS === 'web'
      ? { dir: direction, style: { flex: 1 } }
      : { style: { flex: 1, direction } };
  return (
    <GestureHandlerRootView>
      <View {...props}>{children}</View>
    </GestureHandlerRootView>
  );
}
