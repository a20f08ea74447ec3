export const STATUSES = ['pending', 'in_process', 'completed', 'problem'] as const;
export type Status = (typeof STATUSES)[number];

/** The fields that the operator types, in the order of the form. */
export const DETAIL_FIELDS = ['customerName', 'serviceType', 'estimatedCost', 'note'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

/** In UTF-16 units, which is how a text input's `maxLength` counts. */
export const MAX_LENGTH = { customerName: 80, serviceType: 60, note: 500 } as const;

export interface OrderDetails {
  customerName: string;
  serviceType: string;
  /** Hundredths of the currency's unit, whatever decimals the currency has. */
  estimatedCost: number | null;
  note: string;
}

export interface Order extends OrderDetails {
  id: string;
  number: number;
  status: Status;
  createdAt: string;
  updatedAt: string;
  completedAt: string | null;
  /** Stored timeline entries past this count belong to a change that was never saved. */
  timelineLength: number;
}

export const ENTRY_TYPES = ['created', 'status_changed', 'field_edited', 'note_added'] as const;

/** Holds values, never sentences, so that it reads in whichever language is active. */
export interface TimelineEntry {
  id: string;
  orderId: string;
  type: (typeof ENTRY_TYPES)[number];
  fromValue: string | null;
  toValue: string | null;
  field: DetailField | null;
  text: string | null;
  at: string;
}
