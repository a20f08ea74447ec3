import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import { useShopDispatch } from '@/hooks/useShop';
import { useToast } from '@/hooks/useToast';
import { toastEnded } from '@/store/slices/toast';

import { centeredColumn } from './column';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { TapArea } from './TapArea';
import { Tappable } from './Tappable';

const Bar = styled(TapArea)<{ $failed: boolean }>`
  flex-flow: row wrap;
  justify-content: flex-end;
  margin: 0 ${size.gutter}px 12px;
  border: 1px solid ${({ theme, $failed }) => theme.colors[$failed ? 'danger' : 'toastEdge']};
  border-radius: ${size.radius}px;
  background-color: ${({ theme, $failed }) => theme.colors[$failed ? 'danger' : 'toast']};
`;

const Message = styled(Row)`
  flex: 1 0 150px;
  min-height: ${size.button}px;
  padding: 10px 14px;
`;

const Action = styled(Tappable)`
  justify-content: center;
  min-height: ${size.target}px;
  padding: 6px 16px;
`;

/** Shows the current toast. Each screen and sheet has a slot, since a modal covers all below it. */
export function ToastSlot(): ReactNode {
  const toast = useToast();
  const dispatch = useShopDispatch();
  const onTop = useIsFocused();
  if (!toast || !onTop) return null;
  const { message, failed, action } = toast;
  return (
    <View style={[centeredColumn, { marginTop: 'auto' }]}>
      <Bar role="alert" $failed={failed} onTap={() => dispatch(toastEnded())}>
        <Message $gap={10}>
          <Glyph name={failed ? 'alert-circle' : 'check-circle'} size={18} color="onStrong" />
          <Copy $style="action" $color="onStrong">
            {message}
          </Copy>
        </Message>
        {action && (
          <Action onPress={action.run}>
            <Copy $style="action" $color="toastAction">
              {action.label}
            </Copy>
          </Action>
        )}
      </Bar>
    </View>
  );
}
