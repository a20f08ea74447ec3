import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import type { OrderForm } from '@/hooks/useOrderForm';
import { useFormats } from '@/hooks/useShop';
import { costAsTyped, MAX_COST } from '@/models/cost';
import { type DetailField, MAX_LENGTH } from '@/models/order';

import { Copy } from '../ui/Copy';
import { Field, type FieldProps } from '../ui/Field';
import { Glyph } from '../ui/Glyph';
import { centered, Pile } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { TypeSuggestions } from './TypeSuggestions';

const EXAMPLE_COST = 1250_50;

interface OrderFieldsProps {
  form: OrderForm;
  /** Ignores typing. Disabling the inputs instead would drop the keyboard. */
  frozen: boolean;
  /** Shows the note without waiting for "More". */
  withNote?: boolean;
  /** Return was pressed in the last field. */
  onSubmit: () => void;
}

const More = styled(Tappable)`
  ${centered}
  flex-direction: row;
  gap: 4px;
  min-height: ${size.target}px;
  padding: 0 12px;
`;

export function OrderFields({ form, frozen, withNote, onSubmit }: OrderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { symbol, figure, notation } = useFormats();
  const [expanded, setExpanded] = useState(false);
  const showsNote = withNote || expanded;
  const amounts = { example: costAsTyped(EXAMPLE_COST, notation), highest: figure(MAX_COST) };

  function type(field: DetailField, text: string): void {
    if (!frozen) form.type(field, text);
  }

  function propsOf(field: DetailField, next?: DetailField): FieldProps {
    const problem = form.problems[field];
    return {
      ref: (input) => form.attach(field, input),
      label: t(`field.${field}`),
      value: form.draft[field],
      error: problem && t(`problem.${problem}`, amounts),
      onChangeText: (text) => type(field, text),
      enterKeyHint: next ? 'next' : 'done',
      onSubmitEditing: () => (next ? form.focus(next) : onSubmit()),
    };
  }

  function pickType(serviceType: string): void {
    type('serviceType', serviceType);
    form.focus('estimatedCost');
  }

  const name = propsOf('customerName', 'serviceType');
  const service = propsOf('serviceType', 'estimatedCost');
  const cost = propsOf('estimatedCost', showsNote ? 'note' : undefined);
  const note = propsOf('note');
  const more = (
    <More aria-expanded={false} onPress={() => setExpanded(true)}>
      <Copy $style="action">{t('form.more')}</Copy>
      <Glyph name="chevron-down" size={18} />
    </More>
  );
  return (
    <Pile $gap={10}>
      <Field
        {...name}
        required
        maxLength={MAX_LENGTH.customerName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field {...service} maxLength={MAX_LENGTH.serviceType} />
      <TypeSuggestions typed={form.draft.serviceType} onPick={pickType} />
      <Field
        {...cost}
        inputMode="decimal"
        // The iOS decimal pad has no return key; this puts one above it.
        inputAccessoryViewButtonLabel={showsNote ? t('field.note') : t('action.save')}
        onBlur={() => form.check('estimatedCost')}
        before={
          <Copy $style="input" $color="subtle">
            {symbol}
          </Copy>
        }
        beside={!showsNote && more}
      />
      {showsNote && <Field {...note} multiline autoFocus={expanded} maxLength={MAX_LENGTH.note} />}
    </Pile>
  );
}
