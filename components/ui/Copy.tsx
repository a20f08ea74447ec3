import { Platform } from 'react-native';
import { styled } from 'styled-components/native';

import { fontsOfWeight } from '@/constants/fonts';
import { type ColorRole, textStyles, type Theme, type TintName } from '@/constants/theme';

type TextStyle = keyof typeof textStyles;

/** A browser picks a font for each letter. A phone takes one, and fills its gaps from the system's. */
export function fontOf(style: TextStyle, { direction }: Theme): string {
  const [fontSize, weight] = textStyles[style];
  const { latin, arabic } = fontsOfWeight[weight];
  const onPhone = direction === 'rtl' ? arabic : latin;
  const family = Platform.OS === 'web' ? `${latin}, ${arabic}, sans-serif` : onPhone;
  return `font-family: '${family}'; font-size: ${fontSize}px;`;
}

interface CopyProps {
  $style?: TextStyle;
  $color?: ColorRole;
  /** Takes the place of `$color`. */
  $tint?: TintName;
  $centered?: boolean;
  $tabular?: boolean;
}

/** All text. It lines up with the start of the layout, whichever script it is in. */
export const Copy = styled.Text<CopyProps>(
  ({ theme, $style = 'body', $color = 'text', $tint, $centered, $tabular }) => {
    const mirrored = theme.direction === 'rtl';
    // Phones mirror "left" themselves.
    const start = mirrored && Platform.OS === 'web' ? 'right' : 'left';
    return `
      ${fontOf($style, theme)}
      line-height: ${Math.round(textStyles[$style][0] * (mirrored ? 1.6 : 1.33))}px;
      color: ${$tint ? theme.tints[$tint].ink : theme.colors[$color]};
      text-align: ${$centered ? 'center' : start};
      flex-shrink: 1;
      ${$tabular ? 'font-variant: tabular-nums;' : ''}
    `;
  },
);
