import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { useFormats } from '@/hooks/useShop';
import type { Order } from '@/models/order';

import { StatusChip } from '../orders/StatusChip';
import { Copy } from '../ui/Copy';
import { Card, WrappingRow } from '../ui/layout';

const Rule = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Cell = styled.View`
  flex-grow: 1;
  gap: 2px;
  min-width: 45%;
  max-width: 100%;
`;

function Fact({
  label,
  value,
  large,
}: {
  label: string;
  value: string;
  large?: boolean;
}): ReactNode {
  return (
    <Cell>
      <Copy $style="caption" $color="subtle">
        {label}
      </Copy>
      <Copy selectable $style={large ? 'headline' : 'entry'} $color={value ? 'text' : 'subtle'}>
        {value || '—'}
      </Copy>
    </Cell>
  );
}

/** Every field of an order, in full. */
export function OrderFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { price } = useFormats();
  const { customerName, serviceType, estimatedCost, note, status } = order;
  return (
    <Card>
      <WrappingRow>
        <Fact large label={t('order.customer')} value={customerName} />
        <View role="status">
          <StatusChip status={status} />
        </View>
      </WrappingRow>
      <Rule />
      <WrappingRow $gap={12}>
        <Fact label={t('field.serviceType')} value={serviceType} />
        <Fact
          label={t('field.estimatedCost')}
          value={estimatedCost === null ? '' : price(estimatedCost)}
        />
      </WrappingRow>
      {note !== '' && (
        <>
          <Rule />
          <Fact label={t('field.note')} value={note} />
        </>
      )}
    </Card>
  );
}
