import type { ReactNode } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The outline of the tag in assets/mark.svg, on a 100 × 100 grid. */
export function Tag({ fill, hole }: { fill: string; hole: string }): ReactNode {
  return (
    <>
      <Path d="M44 8q6-5 12 0l19 17q3 3 3 7v52q0 9-9 9H31q-9 0-9-9V32q0-4 3-7z" fill={fill} />
      <Circle cx={50} cy={25} r={5.5} fill={hole} />
    </>
  );
}

export function TickedTag({ hole }: { hole: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Tag fill={colors.action} hole={hole} />
      <Path
        d="M36 61l10 10 19-21"
        fill="none"
        stroke={colors.onAction}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** Benchtag's mark, for a navy ground. */
export function Mark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(14 50 50)">
        <TickedTag hole={colors.header} />
      </G>
    </Svg>
  );
}
