import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { type Draft, type DraftProblems, draftsDiffer, readDraft } from '@/models/draft';
import { DETAIL_FIELDS, type DetailField, type OrderDetails } from '@/models/order';

import { useLiveState } from './useLiveState';
import { useFormats } from './useShop';

export interface OrderForm {
  draft: Draft;
  problems: DraftProblems;
  edited: boolean;
  latestDraft: () => Draft;
  type: (field: DetailField, text: string) => void;
  fill: (draft: Draft) => void;
  check: (field: DetailField) => void;
  /** The details to save, or null after showing what is wrong and moving the focus there. */
  submit: () => OrderDetails | null;
  attach: (field: DetailField, input: TextInput | null) => void;
  focus: (field: DetailField) => void;
}

/**
 * The form that Quick add and Edit share. It reads, clears and moves the focus in the same tick as
 * the tap, where a form library waits, so that no fast keystroke lands in the wrong order.
 */
export function useOrderForm(initial: Draft): OrderForm {
  const { notation } = useFormats();
  const { shown: draft, latest: latestDraft, update } = useLiveState(initial);
  const [problems, setProblems] = useState<DraftProblems>({});
  const inputs = useRef<Partial<Record<DetailField, TextInput | null>>>({});
  const focus = (field: DetailField): void => inputs.current[field]?.focus();

  return {
    draft,
    problems,
    edited: draftsDiffer(draft, initial),
    latestDraft,
    type: (field, text) => {
      update({ [field]: text });
      setProblems((shown) => (shown[field] ? { ...shown, [field]: undefined } : shown));
    },
    fill: (next) => {
      update(next);
      setProblems({});
    },
    check: (field) => {
      const problem = readDraft(latestDraft(), notation).problems[field];
      setProblems((shown) => ({ ...shown, [field]: problem }));
    },
    submit: () => {
      const reading = readDraft(latestDraft(), notation);
      setProblems(reading.problems);
      const firstWrong = DETAIL_FIELDS.find((field) => reading.problems[field]);
      if (firstWrong) focus(firstWrong);
      return reading.details;
    },
    attach: (field, input) => {
      inputs.current[field] = input;
    },
    focus,
  };
}
