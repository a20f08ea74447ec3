import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import type { TintName } from '@/constants/theme';

import { type ChoiceProps, type OptionProps, radio } from './choice';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { centered, outlined, WrappingRow } from './layout';
import { Tappable } from './Tappable';

const Track = styled(WrappingRow)`
  ${outlined}
  padding: 4px;
`;

const Frame = styled(Tappable)<{ $tint?: TintName }>`
  ${centered}
  ${outlined}
  ${({ $tint }) => ($tint ? '' : 'border-color: transparent;')}
  flex-grow: 1;
  gap: 4px;
  min-width: 21%;
  min-height: 62px;
  padding: 6px 2px;
  border-radius: 10px;
`;

function Segment<Value>({ option, chosen, onChoose }: OptionProps<Value>): ReactNode {
  const tint = chosen ? option.tint : undefined;
  return (
    <Frame $tint={tint} {...radio(chosen, () => onChoose(option.value))}>
      {option.glyph && <Glyph name={option.glyph} size={19} color="subtle" tint={tint} />}
      <Copy $style="chip" $color="subtle" $tint={tint} $centered>
        {option.label}
      </Copy>
    </Frame>
  );
}

/** A few choices side by side, each one tap away. */
export function Segments<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChoose } = props;
  return (
    <Track role="radiogroup" aria-label={label} $gap={0}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          chosen={option.value === value}
          onChoose={onChoose}
        />
      ))}
    </Track>
  );
}
