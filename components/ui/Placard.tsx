import type { PropsWithChildren, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Copy } from './Copy';
import { centered, Pile } from './layout';

interface PlacardProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  body?: string;
}

const Middle = styled.View`
  ${centered}
  flex-grow: 1;
  gap: 20px;
`;

const Words = styled(Pile)`
  width: 100%;
  max-width: 330px;
`;

/** What a screen shows in place of its content. Children are its buttons. */
export function Placard({ picture, title, body, children }: PlacardProps): ReactNode {
  return (
    <Middle>
      {picture}
      <Words aria-live="polite" $gap={6}>
        <Copy role="heading" aria-level={2} $style="headline" $centered>
          {title}
        </Copy>
        {body !== undefined && (
          <Copy $color="subtle" $centered>
            {body}
          </Copy>
        )}
      </Words>
      {children}
    </Middle>
  );
}
