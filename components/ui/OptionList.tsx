import type { ReactNode } from 'react';

import { CardButton } from './CardButton';
import { type ChoiceProps, type OptionProps, radio } from './choice';
import { Copy } from './Copy';
import { Glyph, Medallion } from './Glyph';
import { Fill, Pile } from './layout';

export function OptionRow<Value>({ option, chosen, onChoose }: OptionProps<Value>): ReactNode {
  const tint = chosen ? option.tint : undefined;
  return (
    <CardButton $tint={tint} {...radio(chosen, () => onChoose(option.value))}>
      {option.glyph && <Medallion name={option.glyph} tint={option.tint} />}
      <Fill>
        <Copy $style="strong" $tint={tint}>
          {option.label}
        </Copy>
        {option.detail !== undefined && (
          <Copy $style="detail" $color="subtle" $tint={tint}>
            {option.detail}
          </Copy>
        )}
      </Fill>
      {chosen && <Glyph name="check" tint={tint} />}
    </CardButton>
  );
}

/** Choices one under another, with a tick on the current one. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChoose,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Pile role="radiogroup" aria-label={label} $gap={8}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          option={option}
          chosen={option.value === value}
          onChoose={onChoose}
        />
      ))}
    </Pile>
  );
}
