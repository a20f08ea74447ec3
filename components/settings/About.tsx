import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';

import { Copy } from '../ui/Copy';
import { Card, Fill, Row } from '../ui/layout';
import { Mark } from '../ui/Mark';

const Tile = styled.View`
  padding: 8px;
  border-radius: ${size.radius}px;
  background-color: ${({ theme }) => theme.colors.header};
`;

export function About(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Tile>
          <Mark size={36} />
        </Tile>
        <Fill>
          <Copy $style="action">
            {t('appName')} {Constants.expoConfig?.version}
          </Copy>
          <Copy $style="detail" $color="subtle">
            {t('settings.privacy')}
          </Copy>
        </Fill>
      </Row>
    </Card>
  );
}
