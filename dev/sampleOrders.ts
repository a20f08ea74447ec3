import type { Order, OrderDetails, Status, TimelineEntry } from '@/models/order';
import {
  firstRevision,
  type Revision,
  type Stamp,
  withDetails,
  withNote,
  withStatus,
} from '@/models/revision';

import { createDice, type Dice } from './dice';

export interface History {
  order: Order;
  timeline: TimelineEntry[];
}

const words = (text: string): string[] => text.split(/,\s+/);

const GIVEN_NAMES = words(`Ana, Tomasz, Sam, Priya, Lena, José, Łucja, Chloé, Mateo, Aisha, Jonas,
  Hà, Oliver, Inês, Kwame, Sofia, Yuki, Daniel, Fatima, Marco, Grace, Søren, Elif, Noah, Maximiliana`);
const FAMILY_NAMES = words(`Ruiz, Wójcik, O’Neill, Nair, Fischer, García, Nguyễn, Dubois, Okafor,
  Müller, Smith, Gonçalves, Tanaka, Rossi, Haddad, Yılmaz, Brown, Kowalski, Chen, Featherstonehaugh`);
const OTHER_SCRIPTS = words('أحمد سمير, منى عبد الله, يوسف حسن, Андрей Фёдоров, Ελένη Νικολάου');
const SERVICES = words(`Phone screen, Battery replacement, Charging port, Data recovery,
  Tablet glass, Laptop keyboard and trackpad, Water damage, Camera lens, Speaker, Diagnosis,
  Console HDMI port, Fan cleaning`);
const NOTES = [
  'Blue case. Needs it back before Friday.',
  'Left the charger with us.',
  'Call before ordering any parts.',
  'Dropped in the sink last week. Turns on, but the top third of the screen flickers.',
  'Scratch on the back was there at drop-off.',
];
const REMARKS = [
  'Part ordered.',
  'Called, no answer.',
  'Frame is bent too. Customer agreed to the new price.',
];

const MINUTE = 60_000;
/** Fifteen jobs a day. */
const BETWEEN_ORDERS = 96 * MINUTE;
const STILL_OPEN = 14;
const OPEN_COURSES: Status[][] = [
  [],
  [],
  ['in_process'],
  ['in_process', 'problem'],
  ['in_process', 'completed'],
];

export function sampleDetails({ below, pick }: Dice): OrderDetails {
  return {
    customerName: below(20) ? `${pick(GIVEN_NAMES)} ${pick(FAMILY_NAMES)}` : pick(OTHER_SCRIPTS),
    serviceType: pick(SERVICES),
    estimatedCost: below(10) ? (3 + below(40)) * 500 : null,
    note: below(3) ? '' : pick(NOTES),
  };
}

function sampleHistory(dice: Dice, number: number, start: number, course: Status[]): History {
  let time = start;
  const stamp = (): Stamp => {
    time += (2 + dice.below(14)) * MINUTE;
    return { at: new Date(time).toISOString(), newId: dice.id };
  };
  let { order, entries: timeline } = firstRevision(number, sampleDetails(dice), stamp());
  const apply = (revision: Revision | null): void => {
    if (revision) [order, timeline] = [revision.order, [...timeline, ...revision.entries]];
  };
  for (const status of course) {
    apply(withStatus(order, status, stamp()));
    if (status !== 'in_process' || dice.below(4)) continue;
    apply(withNote(order, dice.pick(REMARKS), stamp()));
    apply(
      withDetails(order, { ...order, estimatedCost: (order.estimatedCost ?? 0) + 1000 }, stamp()),
    );
  }
  return { order, timeline };
}

/** A repair shop's orders up to the moment `until`, made by the app's own rules. */
export function sampleHistories(shop: { count: number; seed: number; until: number }): History[] {
  const dice = createDice(shop.seed);
  return Array.from({ length: shop.count }, (_, index) => {
    const fromEnd = shop.count - index;
    const open = fromEnd <= STILL_OPEN || dice.below(25) === 0;
    const course: Status[] = open ? dice.pick(OPEN_COURSES) : ['in_process', 'completed'];
    return sampleHistory(dice, index + 1, shop.until - fromEnd * BETWEEN_ORDERS, course);
  });
}
