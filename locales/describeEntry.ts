import type { TFunction } from 'i18next';

import type { Status, TimelineEntry } from '@/models/order';

import type { Formats } from './formats';

/** The operator's own text never passes through i18next, which would read `{{…}}` and `$t(…)`. */
export function describeEntry(entry: TimelineEntry, t: TFunction, formats: Formats): string {
  const { type, field, fromValue, toValue, text } = entry;
  if (type === 'created') return t('timeline.created');
  if (type === 'note_added') return text ?? '';

  function shown(value: string | null): string {
    if (value === null) return t('timeline.none');
    if (type === 'status_changed') return t(`status.${value as Status}`);
    return field === 'estimatedCost' ? formats.figure(Number(value)) : value;
  }

  return `${t(`timeline.${field ?? 'status'}`)} ${formats.fromTo(shown(fromValue), shown(toValue))}`;
}
