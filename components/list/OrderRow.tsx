import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import { useFormats, useShop } from '@/hooks/useShop';
import type { Order, Status } from '@/models/order';

import { StatusChip } from '../orders/StatusChip';
import { Copy } from '../ui/Copy';
import { outlined } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

const MIN_HEIGHT = 82;
const GAP = 10;

/** The least distance from one row to the next. */
export const ROW_PITCH = MIN_HEIGHT + GAP;

const Frame = styled.View`
  ${outlined}
  flex-flow: row wrap;
  justify-content: flex-end;
  margin-bottom: ${GAP}px;
  overflow: hidden;
`;

const Stripe = styled.View<{ $status: Status }>`
  position: absolute;
  top: 0;
  bottom: 0;
  start: 0;
  width: 4px;
  background-color: ${({ theme, $status }) => theme.tints[$status].edge};
`;

// With large text, the cost and chip move to a line of their own. Yoga wraps only if this
// cannot shrink.
const Summary = styled(Tappable)`
  flex: 1 0 ${() => 116 * PixelRatio.getFontScale()}px;
  max-width: 100%;
  justify-content: space-between;
  gap: 1px;
  min-height: ${MIN_HEIGHT}px;
  padding-vertical: 11px;
  padding-start: 17px;
  outline-offset: -3px;
`;

const Side = styled.View`
  max-width: 100%;
  padding-bottom: 2px;
`;

// More room to open the order by touch. The summary speaks for it.
const PriceTarget = styled(Tappable)`
  flex-grow: 1;
  align-items: flex-end;
  padding: 11px 12px 0;
`;

const ChipTarget = styled(Tappable)`
  align-items: flex-end;
  justify-content: center;
  min-height: ${size.target}px;
  padding: 4px 12px;
  outline-offset: -3px;
`;

export const OrderRow = memo(function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useShop((state) => state.device.now);
  const { customerName, serviceType, estimatedCost, status } = order;
  const number = formats.orderNumber(order.number);
  const price = estimatedCost === null ? null : formats.price(estimatedCost);
  const age = formats.age(order.updatedAt, now);
  const spoken = [customerName, serviceType, number, age, price].filter(Boolean).join(', ');
  const open = (): void => router.navigate(`/orders/${order.number}`);
  const chooseStatus = (): void => router.navigate(`/orders/${order.number}/status`);

  return (
    <Frame role="listitem">
      <Stripe $status={status} />
      <Summary aria-label={spoken} onPress={open}>
        <Copy $style="strong" numberOfLines={1}>
          {customerName}
        </Copy>
        {serviceType !== '' && (
          <Copy $style="detail" $color="subtle" numberOfLines={1}>
            {serviceType}
          </Copy>
        )}
        <Copy $style="caption" $color="subtle">
          <Copy $style="chip">{number}</Copy> · {age}
        </Copy>
      </Summary>
      <Side>
        <PriceTarget aria-hidden role={undefined} tabIndex={-1} onPress={open}>
          <Copy $style="strong" $color={price ? 'text' : 'subtle'} $tabular>
            {price ?? '—'}
          </Copy>
        </PriceTarget>
        <ChipTarget
          accessibilityHint={t('status.change')}
          aria-haspopup="dialog"
          onPress={chooseStatus}
        >
          <StatusChip status={status} opens />
        </ChipTarget>
      </Side>
    </Frame>
  );
});
