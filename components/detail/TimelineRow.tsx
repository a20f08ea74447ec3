import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size, type TintName } from '@/constants/theme';
import { useFormats } from '@/hooks/useShop';
import { describeEntry } from '@/locales/describeEntry';
import type { Status, TimelineEntry } from '@/models/order';

import { STATUS_GLYPHS } from '../orders/status';
import { Copy } from '../ui/Copy';
import { type GlyphName, Medallion } from '../ui/Glyph';

// The timeline is one card cut into slices, so that the list can leave out what is off screen.
const Slice = styled.View`
  padding: 0 14px;
  border-color: ${({ theme }) => theme.colors.border};
  border-start-width: ${size.border}px;
  border-end-width: ${size.border}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const cap = (edge: 'top' | 'bottom'): string => `
  border-${edge}-width: ${size.border}px;
  border-${edge}-left-radius: ${size.radius}px;
  border-${edge}-right-radius: ${size.radius}px;
`;

export const TimelineTop = styled(Slice)`
  ${cap('top')}
  padding: 14px 14px 12px;
`;

const Entry = styled(Slice)<{ $last: boolean }>`
  ${({ $last }) => ($last ? cap('bottom') : '')}
  flex-direction: row;
  gap: 12px;
`;

const Rail = styled.View`
  align-items: center;
`;

const Thread = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Words = styled.View`
  flex: 1;
  gap: 2px;
  padding-bottom: 14px;
`;

const GLYPHS = { created: 'plus', field_edited: 'edit-2', note_added: 'message-square' } as const;

function medallionOf({ type, toValue }: TimelineEntry): { name: GlyphName; tint?: TintName } {
  if (type !== 'status_changed') return { name: GLYPHS[type] };
  const status = toValue as Status;
  return { name: STATUS_GLYPHS[status], tint: status };
}

export const TimelineRow = memo(function TimelineRow({
  entry,
}: {
  entry: TimelineEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const last = entry.type === 'created';
  return (
    <Entry accessible role="article" $last={last}>
      <Rail>
        <Medallion {...medallionOf(entry)} />
        {!last && <Thread />}
      </Rail>
      <Words>
        <Copy $style="entry">{describeEntry(entry, t, formats)}</Copy>
        <Copy $style="caption" $color="subtle">
          {formats.dateTime(entry.at)}
        </Copy>
      </Words>
    </Entry>
  );
});
