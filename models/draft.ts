import { costAsTyped, type CostNotation, type CostProblem, parseCost } from './cost';
import { DETAIL_FIELDS, type DetailField, type OrderDetails } from './order';
import { tidy } from './text';

/** An order's fields as they stand in the form. */
export type Draft = Record<DetailField, string>;

export type DraftProblems = Partial<Record<DetailField, 'nameMissing' | CostProblem>>;

interface Reading {
  /** Null if any field has a problem. */
  details: OrderDetails | null;
  problems: DraftProblems;
}

export const BLANK_DRAFT: Draft = {
  customerName: '',
  serviceType: '',
  estimatedCost: '',
  note: '',
};

export function draftOf(details: OrderDetails, notation: CostNotation): Draft {
  const { customerName, serviceType, estimatedCost, note } = details;
  return { customerName, serviceType, estimatedCost: costAsTyped(estimatedCost, notation), note };
}

export function draftsDiffer(one: Draft, other: Draft): boolean {
  return DETAIL_FIELDS.some((field) => tidy(one[field]) !== tidy(other[field]));
}

export function readDraft(draft: Draft, notation: CostNotation): Reading {
  const customerName = tidy(draft.customerName);
  const estimatedCost = parseCost(draft.estimatedCost, notation);
  if (!customerName || typeof estimatedCost === 'string') {
    return {
      details: null,
      problems: {
        ...(!customerName && { customerName: 'nameMissing' }),
        ...(typeof estimatedCost === 'string' && { estimatedCost }),
      },
    };
  }
  const serviceType = tidy(draft.serviceType);
  return {
    details: { customerName, serviceType, estimatedCost, note: tidy(draft.note) },
    problems: {},
  };
}
