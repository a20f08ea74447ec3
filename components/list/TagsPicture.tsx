import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { Tag, TickedTag } from '../ui/Mark';

const SIDE_TAGS = [
  'translate(-12 58) rotate(-18) scale(0.94)',
  'translate(82.6 29) rotate(18) scale(0.94)',
];

/** Three job tags, fanned out. */
export function TagsPicture(): ReactNode {
  const { colors } = useTheme();
  const side = useWindowDimensions().height < 640 ? 104 : 168;
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 160 160">
      <Circle cx={80} cy={80} r={80} fill={colors.quiet} />
      {SIDE_TAGS.map((transform) => (
        <G key={transform} transform={transform}>
          <Tag fill={colors.surface} hole={colors.quiet} />
          <Path
            d="M34 52h32M34 64h32M34 76h20"
            stroke={colors.border}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </G>
      ))}
      <G transform="translate(23 20) scale(1.14)">
        <TickedTag hole={colors.quiet} />
      </G>
    </Svg>
  );
}
