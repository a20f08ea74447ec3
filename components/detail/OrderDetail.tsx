import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { useFormats, useShopDispatch } from '@/hooks/useShop';
import { useTimeline } from '@/hooks/useTimeline';
import type { Order, TimelineEntry } from '@/models/order';
import { changeStatus } from '@/store/changes';
import { openTimeline } from '@/store/reads';

import { useStatusOptions } from '../orders/status';
import { Button } from '../ui/Button';
import { useScrollingColumn } from '../ui/column';
import { Copy } from '../ui/Copy';
import { Pile } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { BackBar } from '../ui/TopBar';
import { NoteComposer } from './NoteComposer';
import { OrderFacts } from './OrderFacts';
import { OrderMenu } from './OrderMenu';
import { TimelineRow, TimelineTop } from './TimelineRow';

const renderEntry: ListRenderItem<TimelineEntry> = ({ item }) => <TimelineRow entry={item} />;

export function OrderDetail({
  order,
  onDelete,
}: {
  order: Order;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { orderNumber, dateTime } = useFormats();
  const dispatch = useShopDispatch();
  const column = useScrollingColumn();
  const statuses = useStatusOptions();
  const timeline = useTimeline(order);
  const { number } = order;
  const editable = timeline !== 'timelineDamaged';
  const entries = Array.isArray(timeline) ? [...timeline].reverse() : [];

  const bar = (
    <BackBar
      title={t('order.title', { number: orderNumber(number) })}
      subtitle={t('order.created', { date: dateTime(order.createdAt) })}
      action={<OrderMenu number={number} editable={editable} onDelete={onDelete} />}
    />
  );
  const aboveEntries = (
    <Pile>
      <OrderFacts order={order} />
      {editable && (
        <Segments
          label={t('status.change')}
          options={statuses}
          value={order.status}
          onChoose={(status) => dispatch(changeStatus(number, status))}
        />
      )}
      {typeof timeline === 'string' && (
        <Notice level="fault" body={t(`failure.${timeline}`)}>
          {editable && (
            <Button
              kind="plain"
              label={t('action.tryAgain')}
              onPress={() => dispatch(openTimeline(number))}
            />
          )}
        </Notice>
      )}
      {entries.length > 0 && (
        <TimelineTop>
          <Copy role="heading" aria-level={2} $style="title">
            {t('timeline.title')}
          </Copy>
        </TimelineTop>
      )}
    </Pile>
  );

  return (
    <Screen bar={bar} footer={editable && <NoteComposer number={number} />}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        ListHeaderComponent={aboveEntries}
        windowSize={7}
        {...column}
      />
    </Screen>
  );
}
