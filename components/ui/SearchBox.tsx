import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { Row } from './layout';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchBox({ label, placeholder, value, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <Row>
      <TextBox
        ref={input}
        ground="header"
        label={label}
        placeholder={placeholder ?? label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="blurAndSubmit"
        before={<Glyph name="search" color="headerSubtle" />}
        after={
          value !== '' && (
            <GlyphButton
              glyph="x"
              label={t('action.clearSearch')}
              color="headerSubtle"
              onPress={clear}
            />
          )
        }
      />
    </Row>
  );
}
