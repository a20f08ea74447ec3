import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { type ColorRole, size } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { centered } from './layout';
import { Tappable } from './Tappable';

const KINDS = {
  main: { fill: 'action', edge: 'action', ink: 'onAction' },
  plain: { fill: 'surface', edge: 'fieldBorder', ink: 'text' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onStrong' },
} satisfies Record<string, Record<string, ColorRole>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: GlyphName;
  /** Shares the width of its row with the other buttons. */
  grow?: boolean;
}

const Frame = styled(Tappable)<{ $kind: keyof typeof KINDS; $grow?: boolean }>`
  ${centered}
  ${({ $grow, $kind }) => ($grow ? `flex-grow: ${$kind === 'main' ? 9 : 1}; min-width: 34%;` : '')}
  flex-direction: row;
  gap: 8px;
  max-width: 100%;
  min-height: ${size.button}px;
  padding: 6px ${({ $grow }) => ($grow ? 10 : 26)}px;
  border: ${size.border}px solid ${({ theme, $kind }) => theme.colors[KINDS[$kind].edge]};
  border-radius: ${size.radius}px;
  background-color: ${({ theme, $kind }) => theme.colors[KINDS[$kind].fill]};
`;

export function Button({ label, onPress, kind = 'main', glyph, grow }: ButtonProps): ReactNode {
  const { ink } = KINDS[kind];
  return (
    <Frame $kind={kind} $grow={grow} onPress={onPress}>
      {glyph && <Glyph name={glyph} color={ink} />}
      <Copy $style="action" $color={ink} $centered>
        {label}
      </Copy>
    </Frame>
  );
}
