import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { type ColorRole, size } from '@/constants/theme';

import { fontOf } from './Copy';
import { forgetTap } from './doubleTap';

const GROUNDS = {
  surface: { fill: 'surface', edge: 'fieldBorder', focus: 'focus', ink: 'text', hint: 'subtle' },
  header: {
    fill: 'headerControl',
    edge: 'headerControl',
    focus: 'action',
    ink: 'headerText',
    hint: 'headerSubtle',
  },
} satisfies Record<string, Record<string, ColorRole>>;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  ground?: keyof typeof GROUNDS;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

const Frame = styled.View<{ $fill: ColorRole; $edge: ColorRole }>`
  flex: 1 0 130px;
  flex-direction: row;
  align-items: center;
  border: ${size.border}px solid ${({ theme, $edge }) => theme.colors[$edge]};
  border-radius: ${size.radius}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Before = styled.View`
  margin-start: 14px;
  margin-end: -6px;
`;

const Input = styled.TextInput<{ $ink: ColorRole }>`
  ${({ theme }) => fontOf('input', theme)}
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 68 : size.target)}px;
  max-height: 160px;
  padding: ${({ multiline }) => (multiline ? 10 : 0)}px 14px;
  color: ${({ theme, $ink }) => theme.colors[$ink]};
  text-align: ${({ theme }) => (theme.direction === 'rtl' ? 'right' : 'left')};
  outline-style: solid;
  outline-width: 0;
`;

/** A bordered input that fills its row. Return submits it and leaves the keyboard up. */
export function TextBox(props: TextBoxProps): ReactNode {
  const { label, ground = 'surface', invalid, before, after, onBlur, ...input } = props;
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const look = GROUNDS[ground];
  const edge = invalid ? 'error' : look[focused ? 'focus' : 'edge'];
  const ring = { boxShadow: `0 0 0 1px ${colors[edge]}` };
  return (
    <Frame $fill={look.fill} $edge={edge} style={focused && ring}>
      {before && <Before aria-hidden>{before}</Before>}
      <Input
        aria-label={label}
        aria-invalid={invalid}
        $ink={look.ink}
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholderTextColor={colors[look.hint]}
        cursorColor={colors[look.focus]}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        submitBehavior="submit"
        // The web has no `submitBehavior`, and submits a multiline input only with this.
        blurOnSubmit={Boolean(input.multiline)}
        {...input}
        onChange={forgetTap}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {after}
    </Frame>
  );
}
