import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats, useShop, useShopDispatch } from '@/hooks/useShop';
import { numbersOfPage } from '@/models/pages';
import { resetAcknowledged } from '@/store/slices/startup';

import { Button } from '../ui/Button';
import { Pile } from '../ui/layout';
import { Notice } from '../ui/Notice';

/** Says what could not be read at the start, what is safe, and what to do. */
export function DamageNotices({ role }: { role?: 'listitem' }): ReactNode {
  const { t } = useTranslation();
  const { orderNumber } = useFormats();
  const dispatch = useShopDispatch();
  const damagedPages = useShop((state) => state.book.damagedPages);
  const reset = useShop((state) => state.startup.reset);
  if (damagedPages.length === 0 && reset.length === 0) return null;

  const ranges = damagedPages
    .map(numbersOfPage)
    .map(({ first, last }) =>
      t('damage.range', { first: orderNumber(first), last: orderNumber(last) }),
    )
    .join(', ');
  return (
    <Pile role={role} $gap={10} style={{ marginBottom: 10 }}>
      {ranges !== '' && (
        <Notice level="fault" title={t('damage.pagesTitle')} body={t('damage.pages', { ranges })} />
      )}
      {reset.map((value) => (
        <Notice
          key={value}
          level="warning"
          title={t(`damage.${value}Title`)}
          body={t(`damage.${value}`)}
        >
          <Button
            kind="plain"
            label={t('action.dismiss')}
            onPress={() => dispatch(resetAcknowledged(value))}
          />
        </Notice>
      ))}
    </Pile>
  );
}
