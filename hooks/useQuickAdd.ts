import { BLANK_DRAFT, type Draft, draftsDiffer } from '@/models/draft';
import type { OrderDetails } from '@/models/order';
import { createOrder } from '@/store/changes';

import { useLiveState } from './useLiveState';
import { type OrderForm, useOrderForm } from './useOrderForm';
import { useShopDispatch } from './useShop';

interface QuickAdd {
  form: OrderForm;
  /** Orders whose write failed while the next was being typed. They return to the form in turn. */
  heldBack: Draft[];
  unsaved: boolean;
  /** True while Save writes. Typing then would belong to no order. */
  frozen: boolean;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

export function useQuickAdd(onDone: () => void): QuickAdd {
  const dispatch = useShopDispatch();
  const { form, edited } = useOrderForm(BLANK_DRAFT);
  const { shown, latest, update } = useLiveState({
    heldBack: [] as Draft[],
    writing: 0,
    frozen: false,
  });
  const isBlank = (): boolean => !draftsDiffer(form.draft, BLANK_DRAFT);

  function submit(): OrderDetails | null {
    const repeatedTap = latest().frozen || (latest().writing > 0 && isBlank());
    return repeatedTap ? null : form.submit();
  }

  async function write(details: OrderDetails): Promise<boolean> {
    update({ writing: latest().writing + 1 });
    const outcome = await dispatch(createOrder(details));
    update({ writing: latest().writing - 1 });
    return outcome === 'saved';
  }

  // A returning order puts the focus in its cost, where a stray letter cannot be saved unnoticed.
  function showNextDraft(): void {
    const [returning, ...heldBack] = latest().heldBack;
    update({ heldBack });
    form.show(returning ?? BLANK_DRAFT);
    form.focus(returning ? 'estimatedCost' : 'customerName');
  }

  async function save(): Promise<void> {
    const details = submit();
    if (!details) return;
    update({ frozen: true });
    const saved = await write(details);
    if (saved && latest().heldBack.length === 0) return onDone();
    if (saved) showNextDraft();
    update({ frozen: false });
  }

  // The form clears before the write, so that the next name can be typed straight away.
  async function saveAndAddAnother(): Promise<void> {
    const details = submit();
    if (!details) return;
    const draft = form.draft;
    showNextDraft();
    if (await write(details)) return;
    update({ heldBack: [...latest().heldBack, draft] });
    if (isBlank()) showNextDraft();
  }

  const { heldBack, writing, frozen } = shown;
  const unsaved = edited || writing > 0 || heldBack.length > 0;
  return { form, heldBack, unsaved, frozen, save, saveAndAddAnother };
}
