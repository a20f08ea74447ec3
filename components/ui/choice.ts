import type { TintName } from '@/constants/theme';

import type { GlyphName } from './Glyph';
import type { TappableProps } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** The option's colours while it is chosen. */
  tint: TintName;
  glyph?: GlyphName;
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
}

export interface OptionProps<Value> {
  option: Option<Value>;
  chosen: boolean;
  onChoose: (value: Value) => void;
}

interface RadioProps extends TappableProps {
  onKeyDown: (event: KeyboardEvent) => void;
}

/** Makes a control one of a set of choices. On the web only buttons get the space bar for free. */
export function radio(chosen: boolean, onPress: () => void): RadioProps {
  return {
    role: 'radio',
    'aria-checked': chosen,
    onPress,
    onKeyDown: (event) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
