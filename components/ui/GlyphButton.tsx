import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { type ColorRole, size } from '@/constants/theme';

import { Glyph, type GlyphName } from './Glyph';
import { centered } from './layout';
import { Tappable, type TappableProps } from './Tappable';

export interface GlyphButtonProps extends TappableProps {
  glyph: GlyphName;
  label: string;
  side?: number;
  color?: ColorRole;
  fill?: ColorRole;
}

const Square = styled(Tappable)<{ $side: number; $fill?: ColorRole }>`
  ${centered}
  width: ${({ $side }) => $side}px;
  height: ${({ $side }) => $side}px;
  border-radius: ${({ $side }) => $side * 0.3}px;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;

export function GlyphButton(props: GlyphButtonProps): ReactNode {
  const { glyph, label, side = size.target, color = 'subtle', fill, ...rest } = props;
  return (
    <Square aria-label={label} $side={side} $fill={fill} {...rest}>
      <Glyph name={glyph} size={Math.round(side * 0.48)} color={color} />
    </Square>
  );
}
