import { details } from '../../support/shop';
import { Trial } from './trial';

const built = new Map();

async function build(platform, lastNumber) {
  const trial = new Trial(platform);
  await trial.launch();
  const actions = [];
  for (let number = 1; number <= lastNumber; number += 1) {
    // Two such orders make a page too long for iOS's manifest, and one alone does not.
    actions.push({ kind: 'create', value: details('Ana', { note: 'n'.repeat(400) }) });
    if (number > 1 && number < lastNumber) actions.push({ kind: 'delete', number });
  }
  await trial.run(...actions);
  return { files: trial.disk.files, expected: trial.expected };
}

/** A running trial in a shop that has used the numbers up to `lastNumber`, and kept the two ends. */
export async function trialAfter(platform, lastNumber) {
  const name = `${platform} ${lastNumber}`;
  if (!built.has(name)) built.set(name, await build(platform, lastNumber));
  const trial = new Trial(platform, built.get(name));
  await trial.launch();
  return trial;
}
