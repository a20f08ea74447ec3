import { type ScrollViewProps, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '@/constants/theme';

/** Full width on a phone, and a centred column on anything wider. */
export const centeredColumn = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} satisfies ViewStyle;

/** The distance from the screen's side to the column's content. */
export function useColumnMargin(): number {
  return Math.max(useWindowDimensions().width - size.column, 0) / 2 + size.gutter;
}

type ColumnProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'keyboardShouldPersistTaps'>;

/** Props for a screen's scrolling content: centred, clear of the home bar, and tappable at once. */
export function useScrollingColumn(room: { top?: number; bottom?: number } = {}): ColumnProps {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: useColumnMargin(),
      paddingTop: room.top ?? size.gutter,
      paddingBottom: insets.bottom + size.gutter + (room.bottom ?? 0),
    },
  };
}
