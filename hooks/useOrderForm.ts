import { useState, useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';

import type { CostNotation } from '@/models/cost';
import { type Draft, type DraftProblems, draftsDiffer, readDraft } from '@/models/draft';
import { DETAIL_FIELDS, type DetailField, type OrderDetails } from '@/models/order';

import { useFormats } from './useShop';

/**
 * The form that Quick add and Edit share. It reads, clears and moves the focus in the same tick as
 * the tap, where a form library waits, so that no fast keystroke lands in the wrong order.
 */
export class OrderForm {
  problems: DraftProblems = {};
  private readonly inputs = new Map<DetailField, TextInput | null>();
  private readonly listeners = new Set<() => void>();

  constructor(
    public draft: Draft,
    private readonly notation: CostNotation,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  attach(field: DetailField, input: TextInput | null): void {
    this.inputs.set(field, input);
  }

  focus(field: DetailField): void {
    this.inputs.get(field)?.focus();
  }

  hasFocus(field: DetailField): boolean {
    return this.inputs.get(field)?.isFocused() ?? false;
  }

  show(draft: Draft, problems: DraftProblems = {}): void {
    this.draft = draft;
    this.problems = problems;
    this.listeners.forEach((listener) => listener());
  }

  type(field: DetailField, text: string): void {
    this.show({ ...this.draft, [field]: text }, { ...this.problems, [field]: undefined });
  }

  check(field: DetailField): void {
    const { problems } = readDraft(this.draft, this.notation);
    this.show(this.draft, { ...this.problems, [field]: problems[field] });
  }

  /** The details to save, or null after showing what is wrong and moving the focus there. */
  submit(): OrderDetails | null {
    const { details, problems } = readDraft(this.draft, this.notation);
    this.show(this.draft, problems);
    const firstWrong = DETAIL_FIELDS.find((field) => problems[field]);
    if (firstWrong) this.focus(firstWrong);
    return details;
  }
}

/** Follows one part of the form, so that a keystroke renders its own field and not the sheet. */
export function useFormPart<Part>(form: OrderForm, pick: (form: OrderForm) => Part): Part {
  return useSyncExternalStore(form.subscribe, () => pick(form));
}

export function useOrderForm(initial: Draft): { form: OrderForm; edited: boolean } {
  const { notation } = useFormats();
  const [form] = useState(() => new OrderForm(initial, notation));
  return { form, edited: useFormPart(form, ({ draft }) => draftsDiffer(draft, initial)) };
}
