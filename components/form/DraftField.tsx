import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type OrderForm, useFormPart } from '@/hooks/useOrderForm';
import { useFormats } from '@/hooks/useShop';
import { costAsTyped, MAX_COST } from '@/models/cost';
import { type DetailField, MAX_LENGTH } from '@/models/order';

import { Field, type FieldProps } from '../ui/Field';

const EXAMPLE_COST = 1250_50;

export interface FormProps {
  form: OrderForm;
  /** Ignores typing. Disabling the inputs instead would drop the keyboard. */
  frozen: boolean;
  /** Return was pressed in the last field. */
  onSubmit: () => void;
}

interface DraftFieldProps extends FormProps, Partial<FieldProps> {
  field: DetailField;
  /** Where Return goes. The last field has none. */
  next?: DetailField;
}

export function DraftField(props: DraftFieldProps): ReactNode {
  const { form, frozen, onSubmit, field, next, ...input } = props;
  const { t } = useTranslation();
  const { figure, notation } = useFormats();
  const text = useFormPart(form, ({ draft }) => draft[field]);
  const problem = useFormPart(form, ({ problems }) => problems[field]);
  const amounts = { example: costAsTyped(EXAMPLE_COST, notation), highest: figure(MAX_COST) };
  return (
    <Field
      ref={(element) => form.attach(field, element)}
      label={t(`field.${field}`)}
      value={text}
      error={problem && t(`problem.${problem}`, amounts)}
      maxLength={field === 'estimatedCost' ? undefined : MAX_LENGTH[field]}
      // iOS applies a pending correction on blur, over a picked chip or into the next order.
      autoCorrect={false}
      onChangeText={(typed) => !frozen && form.type(field, typed)}
      enterKeyHint={next ? 'next' : 'done'}
      onSubmitEditing={() => (next ? form.focus(next) : onSubmit())}
      {...input}
    />
  );
}
