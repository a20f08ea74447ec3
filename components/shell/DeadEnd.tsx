import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { TintName } from '@/constants/theme';

import { Button } from '../ui/Button';
import { useScrollingColumn } from '../ui/column';
import { type GlyphName, Medallion } from '../ui/Glyph';
import { Placard } from '../ui/Placard';
import { BrandBar } from '../ui/TopBar';

const PICTURES = {
  readFailed: { name: 'hard-drive', tint: 'problem' },
  newerFormat: { name: 'download', tint: 'in_process' },
  openElsewhere: { name: 'copy', tint: 'in_process' },
  insecureAddress: { name: 'unlock', tint: 'pending' },
  crash: { name: 'alert-triangle', tint: 'problem' },
  orderNotFound: { name: 'tag', tint: 'quiet' },
  pageNotFound: { name: 'compass', tint: 'quiet' },
} satisfies Record<string, { name: GlyphName; tint: TintName }>;

interface DeadEndProps {
  reason: keyof typeof PICTURES;
  /** The way on, where there is one. */
  onPress?: () => void;
}

const Ground = styled.ScrollView`
  background-color: ${({ theme }) => theme.colors.background};
`;

/** A whole screen that says why the app cannot go on, what is safe, and what to do. */
export function DeadEnd({ reason, onPress }: DeadEndProps): ReactNode {
  const { t } = useTranslation();
  const wayOn = reason === 'readFailed' ? t('action.tryAgain') : t('action.toOrders');
  return (
    <>
      <BrandBar />
      <Ground role="main" tabIndex={0} {...useScrollingColumn({ bottom: 40 })}>
        <Placard
          picture={<Medallion {...PICTURES[reason]} size={96} />}
          title={t(`blocked.${reason}Title`)}
          body={t(`blocked.${reason}`)}
        >
          {onPress && <Button label={wayOn} onPress={onPress} />}
        </Placard>
      </Ground>
    </>
  );
}
