import { useTranslation } from 'react-i18next';

import { type Status, STATUSES } from '@/models/order';

import type { Option } from '../ui/choice';
import type { GlyphName } from '../ui/Glyph';

export const STATUS_GLYPHS: Record<Status, GlyphName> = {
  pending: 'clock',
  in_process: 'tool',
  completed: 'check-circle',
  problem: 'alert-triangle',
};

export function useStatusOptions(): Option<Status>[] {
  const { t } = useTranslation();
  return STATUSES.map((status) => ({
    value: status,
    label: t(`status.${status}`),
    glyph: STATUS_GLYPHS[status],
    tint: status,
  }));
}
