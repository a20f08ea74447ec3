import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { type ColorRole, size } from '@/constants/theme';
import { useExit } from '@/hooks/useExit';

import { useColumnMargin } from './column';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { outlined } from './layout';
import { Overlay } from './Overlay';
import { Backdrop } from './TapArea';
import { Tappable } from './Tappable';

export interface MenuItem {
  label: string;
  glyph: GlyphName;
  color?: ColorRole;
  onPress: () => void;
}

interface MenuProps {
  label: string;
  items: MenuItem[];
  /** Called once the menu has faded, before the chosen item's `onPress`. */
  onClosed: () => void;
}

const Panel = styled.View`
  ${outlined}
  position: absolute;
  min-width: 190px;
  padding: 4px;
`;

const Item = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${size.button}px;
  padding: 0 14px;
  border-radius: 10px;
`;

/** Drops from the end of the top bar. It shows while mounted. */
export function Menu({ label, items, onClosed }: MenuProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const end = useColumnMargin();
  const exit = useExit();

  function close(chosen?: MenuItem): void {
    exit.close(() => {
      onClosed();
      chosen?.onPress();
    });
  }

  return (
    <Overlay kind="popup" label={label} exit={exit} onDismiss={() => close()}>
      <Backdrop onTap={() => close()} />
      <Panel style={{ top: top + 62, end }}>
        {items.map((item) => (
          <Item key={item.label} onPress={() => close(item)}>
            <Glyph name={item.glyph} color={item.color} size={18} />
            <Copy $style="strong" $color={item.color}>
              {item.label}
            </Copy>
          </Item>
        ))}
      </Panel>
    </Overlay>
  );
}
