import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';

import { centeredColumn } from './column';
import { Copy } from './Copy';
import { GlyphButton, type GlyphButtonProps } from './GlyphButton';
import { Fill, Pile, Row } from './layout';
import { Mark } from './Mark';

interface BarProps extends PropsWithChildren {
  /** A `BarButton` at the end of the first line. Children go under that line. */
  action?: ReactNode;
}

const Band = styled.View`
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.headerEdge};
  background-color: ${({ theme }) => theme.colors.header};
`;

const Lines = styled(Pile)`
  padding: 12px ${size.gutter}px 13px;
`;

function Bar({ lead, action, children }: BarProps & { lead: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Band role="banner" style={{ paddingTop: top }}>
      <Lines style={centeredColumn}>
        <Row $gap={8}>
          {lead}
          {action ?? <View style={{ width: size.target, height: size.target }} />}
        </Row>
        {children}
      </Lines>
    </Band>
  );
}

export function BarButton(props: GlyphButtonProps): ReactNode {
  return <GlyphButton color="headerText" fill="headerControl" {...props} />;
}

/** The top of a screen that has nothing behind it. */
export function BrandBar(props: BarProps): ReactNode {
  const { t } = useTranslation();
  const lead = (
    <>
      <Mark size={34} />
      <Fill>
        <Copy role="heading" $style="brand" $color="headerText" maxFontSizeMultiplier={1.5}>
          {t('appName')}
        </Copy>
      </Fill>
    </>
  );
  return <Bar lead={lead} {...props} />;
}

/** The top of a screen that Back leaves. */
export function BackBar({
  title,
  subtitle,
  ...props
}: BarProps & { title: string; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const lead = (
    <>
      <BarButton glyph="arrow-left" label={t('action.back')} onPress={router.back} />
      <Fill>
        <Copy role="heading" $style="title" $color="headerText" $centered>
          {title}
        </Copy>
        {subtitle !== undefined && (
          <Copy $style="caption" $color="headerSubtle" $centered>
            {subtitle}
          </Copy>
        )}
      </Fill>
    </>
  );
  return <Bar lead={lead} {...props} />;
}
