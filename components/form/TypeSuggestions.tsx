import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import { type OrderForm, useFormPart } from '@/hooks/useOrderForm';
import { useShop } from '@/hooks/useShop';
import { suggestTypes } from '@/models/recentTypes';

import { Copy } from '../ui/Copy';
import { Tappable } from '../ui/Tappable';

// Keeps its height when nothing matches, so that the form does not jump under the thumb.
const Strip = styled.ScrollView`
  flex-grow: 0;
  min-height: ${size.target}px;
  margin: -6px -${size.gutter}px;
`;

const Target = styled(Tappable)`
  padding: 4px 0;
`;

const Pill = styled.View`
  justify-content: center;
  min-width: ${size.target}px;
  min-height: 36px;
  padding: 0 14px;
  border-radius: 18px;
  background-color: ${({ theme }) => theme.colors.quiet};
`;

interface TypeSuggestionsProps {
  form: OrderForm;
  onPick: (type: string) => void;
}

export function TypeSuggestions({ form, onPick }: TypeSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const recent = useShop((state) => state.book.recentTypes);
  const typed = useFormPart(form, ({ draft }) => draft.serviceType);
  if (recent.length === 0) return null;
  return (
    <Strip
      horizontal
      role="group"
      aria-label={t('form.recentTypes')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6, paddingHorizontal: size.gutter }}
    >
      {suggestTypes(recent, typed).map((type) => (
        <Target key={type} onPress={() => onPick(type)}>
          <Pill>
            <Copy $style="label" $centered>
              {type}
            </Copy>
          </Pill>
        </Target>
      ))}
    </Strip>
  );
}
