import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { size } from '@/constants/theme';

import { openQuickAdd } from '../shell/navigation';
import { GlyphButton } from '../ui/GlyphButton';
import { useColumnMargin } from '../ui/column';

/** How much of the screen's bottom the button takes. */
export const ADD_BUTTON_ROOM = size.addButton + size.gutter;

export function AddButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const floating = {
    position: 'absolute',
    zIndex: 1,
    end: useColumnMargin(),
    bottom: bottom + size.gutter,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  } as const;
  return (
    <GlyphButton
      glyph="plus"
      label={t('list.add')}
      side={size.addButton}
      fill="action"
      color="onAction"
      style={floating}
      onPress={openQuickAdd}
    />
  );
}
