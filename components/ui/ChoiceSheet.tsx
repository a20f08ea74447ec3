import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useExit } from '@/hooks/useExit';
import type { Outcome } from '@/store/queue';

import type { ChoiceProps } from './choice';
import { Pile } from './layout';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  subtitle?: string;
  onChoose: (value: Value) => Promise<Outcome>;
}

/** A modal route with one choice to make. Choosing closes it, unless the choice failed to save. */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>): ReactNode {
  const { label, subtitle, options, value, onChoose } = props;
  const exit = useExit();
  const close = (): void => exit.close(router.back);

  async function choose(chosen: Value): Promise<void> {
    if ((await onChoose(chosen)) !== 'failed') close();
  }

  return (
    <Sheet title={label} subtitle={subtitle} exit={exit} onDismiss={close}>
      <Pile role="radiogroup" aria-label={label} $gap={8}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            chosen={option.value === value}
            onChoose={choose}
          />
        ))}
      </Pile>
    </Sheet>
  );
}
