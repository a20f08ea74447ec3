import type { ReactNode } from 'react';

import { CardButton } from './CardButton';
import { type OptionProps, radio } from './choice';
import { Copy } from './Copy';
import { Glyph, Medallion } from './Glyph';
import { Fill } from './layout';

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
