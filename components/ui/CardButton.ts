import { styled } from 'styled-components/native';

import type { TintName } from '@/constants/theme';

import { outlined } from './layout';
import { Tappable } from './Tappable';

export const CardButton = styled(Tappable)<{ $tint?: TintName }>`
  ${outlined}
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 8px 14px;
`;
