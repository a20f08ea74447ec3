import { randomUUID } from 'node:crypto';

import type { History } from '@/dev/sampleOrders';
import type { OrderDetails, Status } from '@/models/order';
import { firstRevision, withNote, withStatus } from '@/models/revision';

export const TAKEN_IN = '2027-01-07T09:12:00.000Z';

/** An order and its timeline, made by the app's own rules. */
export function history(
  number: number,
  customerName: string,
  {
    status = 'pending',
    notes = [],
    ...rest
  }: Partial<OrderDetails & { status: Status; notes: string[] }> = {},
): History {
  const stamp = { at: TAKEN_IN, newId: randomUUID };
  const fields = {
    customerName,
    serviceType: 'Phone screen',
    estimatedCost: 4500,
    note: '',
    ...rest,
  };
  const revisions = [firstRevision(number, fields, stamp)];
  const latest = () => revisions.at(-1)!.order;
  if (status !== 'pending') revisions.push(withStatus(latest(), status, stamp)!);
  for (const note of notes) revisions.push(withNote(latest(), note, stamp)!);
  return { order: latest(), timeline: revisions.flatMap(({ entries }) => entries) };
}

export const ANA = history(1, 'Ana Ruiz');
