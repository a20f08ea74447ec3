import { WRITE_FAULTS } from '../support/faultyDisk';
import { PLATFORMS } from '../support/faultyStorage';
import { details } from '../support/shop';
import { trialAfter } from './helpers/startingPoints';

const create = { kind: 'create', value: details('Lena', { serviceType: 'Hem' }) };
const edit = { kind: 'edit', number: 1, value: details('Anna', { serviceType: 'Zip' }) };
const note = { kind: 'note', number: 1, value: 'Called' };

/** The last number used, the change, its writes, and its writes on iOS, where the manifest adds some. */
const CHANGES = [
  ['the first order', 0, create, 5, 8],
  ['an order', 2, create, 4, 6],
  ['the order that opens a page', 250, create, 5, 8],
  ['a status change', 2, { kind: 'status', number: 1, value: 'completed' }, 2, 2],
  ['an edit', 2, edit, 3, 4],
  ['a note', 2, note, 2, 2],
  ['a delete of the highest number', 2, { kind: 'delete', number: 2 }, 3, 4],
  ['a delete that empties a page', 251, { kind: 'delete', number: 251 }, 3, 4],
  ['a settings change', 2, { kind: 'settings', value: { theme: 'dark' } }, 1, 1],
];

/** What the operator does next. Each could bring a half-made change to light. */
const SEQUELS = [
  async (trial, change) => {
    trial.disk.full = false;
    await trial.run(change);
  },
  async (trial) => {
    trial.disk.full = false;
    await trial.run(edit);
    await trial.run(create);
  },
  async (trial, change) => {
    await trial.launch();
    await trial.run(note);
    trial.disk.full = false;
    await trial.run(change, create);
  },
];

/** Fails the first write, then the second, until the change has no more. Gives their count. */
async function failEachWrite(start, change, fault, sequel) {
  for (let skip = 0; ; skip += 1) {
    const trial = await start();
    trial.disk.failWrite(fault, skip);
    await trial.run(change);
    if (trial.disk.failedWrites === 0) return skip;
    await sequel(trial, change);
  }
}

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(WRITE_FAULTS)('the five rules hold with "%s" at each write', (fault) => {
    test.each(CHANGES)('of %s', async (_, lastNumber, change, writes, iosWrites) => {
      const start = () => trialAfter(platform, lastNumber);
      for (const sequel of SEQUELS) {
        const failed = await failEachWrite(start, change, fault, sequel);
        expect(failed).toBe(platform === 'ios' ? iosWrites : writes);
      }
    });
  });
});
