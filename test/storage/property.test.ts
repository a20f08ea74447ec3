import * as fc from 'fast-check';

import { STATUSES } from '@/models/order';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '@/models/preferences';

import { WRITE_FAULTS } from '../support/faultyDisk';
import { PLATFORMS } from '../support/faultyStorage';
import { trialAfter } from './helpers/startingPoints';

const numRuns = Number(process.env.STORAGE_RUNS ?? 500);
const seed = Number(process.env.STORAGE_SEED ?? 1);
const TIME_LIMIT = 60_000 + numRuns * 100;

const oneIn = (chances) => fc.nat(chances - 1).map((drawn) => drawn === chances - 1);

// The long notes carry values back and forth across iOS's inline limit.
const note = fc.constantFrom('Called', 'اتصل العميل 📞', 'n'.repeat(500));
const details = fc.record({
  customerName: fc.constantFrom('Ana', 'Łucja', '王芳'),
  serviceType: fc.constantFrom('', 'Hem', 'Wash "&" fold'),
  estimatedCost: fc.constantFrom(null, 0, 4500),
  note: fc.oneof(fc.constant(''), note),
});
const preference = fc.oneof(
  fc.record({ language: fc.constantFrom(...LANGUAGE_CHOICES) }),
  fc.record({ theme: fc.constantFrom(...THEME_CHOICES) }),
  fc.record({ currency: fc.constantFrom('USD', 'JPY') }),
);

const actionOf = (kind, weight, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), target: fc.nat(59), value }),
});
const action = fc.oneof(
  actionOf('create', 3, details),
  actionOf('status', 2, fc.constantFrom(...STATUSES)),
  actionOf('edit', 2, details),
  actionOf('note', 1, note),
  actionOf('delete', 2),
  actionOf('settings', 1, preference),
  actionOf('open', 1),
);

const step = fc.record({
  makeRoom: fc.boolean(),
  writeFaults: fc.array(fc.tuple(fc.constantFrom(...WRITE_FAULTS), fc.nat(9)), { maxLength: 2 }),
  failedStartRead: fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, fc.nat(9)),
  restart: oneIn(4),
  failNextRead: oneIn(8),
  slow: oneIn(4),
  actions: fc.array(action, { minLength: 1, maxLength: 3 }),
});

async function take(trial, step) {
  const { disk } = trial;
  if (step.makeRoom) disk.full = false;
  for (const [fault, skip] of step.writeFaults) disk.failWrite(fault, skip);
  if (step.failedStartRead !== null) disk.failRead(step.failedStartRead);
  if (step.restart) await trial.launch();
  if (step.failNextRead) disk.failRead();
  trial.storage.slow = step.slow;

  // The next number is a target too: an overlapping create may or may not have saved it.
  const { orders, nextNumber } = trial.expected;
  const targets = [...Object.keys(orders).map(Number), nextNumber];
  await trial.run(
    ...step.actions.map((action) => ({
      ...action,
      number: targets[action.target % targets.length],
    })),
  );
}

test(
  `the five rules hold through ${numRuns} random sequences of changes, faults and restarts`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...PLATFORMS),
        fc.constantFrom(0, 2, 249, 250),
        fc.array(step, { minLength: 1, maxLength: 12, size: 'max' }),
        async (platform, lastNumber, steps) => {
          const trial = await trialAfter(platform, lastNumber);
          for (const next of steps) await take(trial, next);
        },
      ),
      { numRuns, seed },
    ),
  TIME_LIMIT,
);
