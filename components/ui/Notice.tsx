import type { PropsWithChildren, ReactNode } from 'react';

import type { TintName } from '@/constants/theme';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Card, Fill, Row } from './layout';

const LEVELS = {
  hint: { tint: 'in_process', glyph: 'info', role: 'note' },
  warning: { tint: 'pending', glyph: 'alert-circle', role: 'alert' },
  fault: { tint: 'problem', glyph: 'alert-triangle', role: 'alert' },
} as const satisfies Record<string, { tint: TintName; glyph: GlyphName; role: string }>;

interface NoticeProps extends PropsWithChildren {
  level: keyof typeof LEVELS;
  title?: string;
  body: string;
}

/** A message among a screen's content. Children are its buttons. */
export function Notice({ level, title, body, children }: NoticeProps): ReactNode {
  const { tint, glyph, role } = LEVELS[level];
  return (
    <Card role={role} $tint={tint}>
      <Row $gap={10} style={{ alignItems: 'flex-start' }}>
        <Glyph name={glyph} size={19} tint={tint} />
        <Fill>
          {title !== undefined && (
            <Copy $style="action" $tint={tint}>
              {title}
            </Copy>
          )}
          <Copy $style="detail">{body}</Copy>
        </Fill>
      </Row>
      {children}
    </Card>
  );
}
