import { css, styled } from 'styled-components/native';

import { size, type Theme, type TintName } from '@/constants/theme';

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 12 }) => $gap}px;
`;

/** A row whose items move to further lines when their words do not fit. */
export const WrappingRow = styled.View<{ $gap?: number }>`
  flex-flow: row wrap;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Pile = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 12 }) => $gap}px;
`;

export const Fill = styled.View`
  flex: 1;
`;

/** A card's border and fill, or those of a tint for a chosen item. */
export function outlined({ theme, $tint }: { theme: Theme; $tint?: TintName }): string {
  const { edge, fill } = $tint
    ? theme.tints[$tint]
    : { edge: theme.colors.border, fill: theme.colors.surface };
  return `
    border: ${size.border}px solid ${edge};
    border-radius: ${size.radius}px;
    background-color: ${fill};
  `;
}

export const centered = css`
  align-items: center;
  justify-content: center;
`;

export const Card = styled.View<{ $tint?: TintName }>`
  ${outlined}
  padding: 14px;
  gap: 12px;
`;
