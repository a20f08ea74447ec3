import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { Status } from '@/models/order';

import { Copy } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { outlined } from '../ui/layout';
import { STATUS_GLYPHS } from './status';

const Chip = styled.View<{ $tint: Status }>`
  ${outlined}
  flex-direction: row;
  align-items: center;
  gap: 5px;
  min-height: 30px;
  padding: 0 9px;
  border-radius: 10px;
`;

export function StatusChip({ status, opens }: { status: Status; opens?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip $tint={status}>
      <Glyph name={STATUS_GLYPHS[status]} size={14} tint={status} />
      <Copy $style="chip" $tint={status}>
        {t(`status.${status}`)}
      </Copy>
      {opens && <Glyph name="chevron-down" size={14} tint={status} />}
    </Chip>
  );
}
