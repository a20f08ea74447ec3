import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import { useFormats } from '@/hooks/useShop';

import { Copy } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { centered, Pile } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { DraftField, type FormProps } from './DraftField';
import { TypeSuggestions } from './TypeSuggestions';

interface OrderFieldsProps extends FormProps {
  /** Shows the note without waiting for "More". */
  withNote?: boolean;
}

const More = styled(Tappable)`
  ${centered}
  flex-direction: row;
  gap: 4px;
  min-height: ${size.target}px;
  padding: 0 12px;
`;

export function OrderFields({ withNote, ...shared }: OrderFieldsProps): ReactNode {
  const { form, frozen } = shared;
  const { t } = useTranslation();
  const { symbol } = useFormats();
  const [expanded, setExpanded] = useState(false);
  const showsNote = withNote || expanded;

  function pickType(serviceType: string): void {
    if (!frozen) form.type('serviceType', serviceType);
    form.focus('estimatedCost');
  }

  const more = (
    <More aria-expanded={false} onPress={() => setExpanded(true)}>
      <Copy $style="action">{t('form.more')}</Copy>
      <Glyph name="chevron-down" size={18} />
    </More>
  );
  return (
    <Pile $gap={10}>
      <DraftField
        {...shared}
        field="customerName"
        next="serviceType"
        required
        autoCapitalize="words"
      />
      <DraftField {...shared} field="serviceType" next="estimatedCost" />
      <TypeSuggestions form={form} onPick={pickType} />
      <DraftField
        // iOS labels the button above the pad only once.
        key={String(showsNote)}
        {...shared}
        field="estimatedCost"
        next={showsNote ? 'note' : undefined}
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
      {showsNote && <DraftField {...shared} field="note" multiline autoFocus={expanded} />}
    </Pile>
  );
}
