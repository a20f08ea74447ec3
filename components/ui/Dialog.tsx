import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { size } from '@/constants/theme';
import { useExit } from '@/hooks/useExit';

import { Button } from './Button';
import { Copy } from './Copy';
import { type GlyphName, Medallion } from './Glyph';
import { WrappingRow } from './layout';
import { Overlay } from './Overlay';
import { Backdrop } from './TapArea';

interface DialogProps {
  glyph: GlyphName;
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
}

const Panel = styled.View`
  width: 100%;
  max-width: 380px;
  margin: auto;
  padding: 20px;
  gap: 16px;
  align-items: center;
  border-radius: ${size.sheetRadius}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Answers = styled(WrappingRow)`
  align-self: stretch;
`;

/** Asks before something is lost. It shows while mounted, and answers once it has faded. */
export function Dialog(props: DialogProps): ReactNode {
  const { glyph, title, cancelLabel, confirmLabel, onCancel, onConfirm } = props;
  const exit = useExit();
  const cancel = (): void => exit.close(onCancel);
  return (
    <Overlay kind="popup" label={title} exit={exit} onDismiss={cancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, padding: 24 }}
      >
        <Backdrop onTap={cancel} />
        <Panel>
          <Medallion name={glyph} size={52} tint="problem" />
          <Copy role="heading" $style="strong" $centered>
            {title}
          </Copy>
          <Answers>
            <Button grow kind="plain" label={cancelLabel} onPress={cancel} />
            <Button grow kind="danger" label={confirmLabel} onPress={() => exit.close(onConfirm)} />
          </Answers>
        </Panel>
      </ScrollView>
    </Overlay>
  );
}
