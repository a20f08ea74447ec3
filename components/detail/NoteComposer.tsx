import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { size } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveState } from '@/hooks/useLiveState';
import { useShopDispatch } from '@/hooks/useShop';
import { MAX_LENGTH } from '@/models/order';
import { tidy } from '@/models/text';
import { addNote } from '@/store/changes';

import { DiscardDialog } from '../ui/DiscardDialog';
import { Field } from '../ui/Field';
import { GlyphButton } from '../ui/GlyphButton';

export function NoteComposer({ number }: { number: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const { shown, latest, update } = useLiveState({ text: '', refused: false, writing: false });
  const ready = tidy(shown.text) !== '';
  const guard = useDiscardGuard(ready);

  async function send(): Promise<void> {
    const { text: sent, writing } = latest();
    if (writing) return;
    update({ writing: true });
    const outcome = await dispatch(addNote(number, sent));
    // What was typed during the write starts the next note.
    const { text } = latest();
    const done = outcome === 'saved' && text.startsWith(sent);
    update({
      writing: false,
      refused: outcome === 'unchanged',
      text: done ? text.slice(sent.length) : text,
    });
  }

  return (
    <>
      <Field
        label={t('timeline.noteField')}
        placeholder={t('timeline.noteField')}
        value={shown.text}
        error={shown.refused ? t('timeline.noteMissing') : undefined}
        maxLength={MAX_LENGTH.note}
        enterKeyHint="send"
        onChangeText={(text) => update({ text, refused: false })}
        onSubmitEditing={send}
        beside={
          <GlyphButton
            glyph="arrow-up"
            label={t('timeline.addNote')}
            side={size.input}
            fill={ready ? 'action' : 'quiet'}
            color={ready ? 'onAction' : 'subtle'}
            onPress={send}
          />
        }
      />
      {guard.question && <DiscardDialog {...guard.question} />}
    </>
  );
}
