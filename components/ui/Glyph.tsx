import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import type { ColorRole, TintName } from '@/constants/theme';

import { centered } from './layout';

export type GlyphName = keyof typeof Feather.glyphMap;

const MIRROR_IMAGE: Partial<Record<GlyphName, GlyphName>> = {
  'arrow-left': 'arrow-right',
  'chevron-right': 'chevron-left',
};

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorRole;
  /** Takes the place of `color`. */
  tint?: TintName;
}

/** An icon. It is decoration: the control around it carries the name. */
export function Glyph({ name, size = 20, color = 'text', tint }: GlyphProps): ReactNode {
  const { colors, tints, direction } = useTheme();
  return (
    <Feather
      aria-hidden
      name={(direction === 'rtl' && MIRROR_IMAGE[name]) || name}
      size={size}
      color={tint ? tints[tint].ink : colors[color]}
    />
  );
}

const Disc = styled.View<{ $size: number; $tint: TintName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $tint }) => theme.tints[$tint].fill};
  ${centered}
`;

/** An icon on a tinted disc of the given diameter. */
export function Medallion({
  name,
  size = 32,
  tint = 'quiet',
}: Omit<GlyphProps, 'color'>): ReactNode {
  return (
    <Disc $size={size} $tint={tint}>
      <Glyph name={name} size={Math.min(size / 2, 40)} tint={tint} />
    </Disc>
  );
}
