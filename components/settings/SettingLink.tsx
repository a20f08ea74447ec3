import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Copy } from '../ui/Copy';
import { Glyph, type GlyphName, Medallion } from '../ui/Glyph';
import { CardButton } from '../ui/CardButton';

interface SettingLinkProps {
  glyph: GlyphName;
  label: string;
  value: string;
  href: Href;
}

const Words = styled.View`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  padding: 12px 0;
`;

/** A setting with its current value. It opens the setting's picker. */
export function SettingLink({ glyph, label, value, href }: SettingLinkProps): ReactNode {
  return (
    <CardButton onPress={() => router.navigate(href)}>
      <Medallion name={glyph} size={38} tint="in_process" />
      <Words>
        <Copy $style="strong">{label}</Copy>
        <Copy $color="subtle">{value}</Copy>
      </Words>
      <Glyph name="chevron-right" color="subtle" />
    </CardButton>
  );
}
