import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import pick from 'lodash/pick';

import * as changes from '@/store/changes';
import { openBook, openTimeline } from '@/store/reads';

import { FaultyDisk } from '../../support/faultyDisk';
import { FaultyStorage } from '../../support/faultyStorage';
import { openShop } from '../../support/shop';
import { numbersOf, ordersOf, shownBy } from './observe';
import { after, NEW_SHOP } from './reference';

const THUNKS = {
  create: ({ value }) => changes.createOrder(value),
  status: ({ number, value }) => changes.changeStatus(number, value),
  edit: ({ number, value }) => changes.editOrder(number, value),
  note: ({ number, value }) => changes.addNote(number, value),
  delete: ({ number }) => changes.deleteOrder(number),
  settings: ({ value }) => changes.changePreferences(value),
  open: ({ number }) => openTimeline(number),
};

const keyOf = ({ id }) => `timeline:${id}`;

/**
 * Runs the real store on a faulty disk, beside a reference that takes only the changes reported as
 * saved. After each step it checks the five rules of docs/storage.md: equal orders and timelines
 * prove rules 1, 3 and 4, an equal next number proves rule 2, and the stored keys prove rule 5.
 */
export class Trial {
  /** Each order that the operator has seen, in each of its states. */
  seen = new Set();

  constructor(platform, { files = [], expected = NEW_SHOP } = {}) {
    this.platform = platform;
    this.disk = new FaultyDisk(files);
    this.expected = expected;
  }

  /** Starts the app as an operator would: "Try again" after a failed read, then another start. */
  async launch() {
    const faultsBefore = this.faults();
    this.failedReadsAtLaunch = this.disk.failedReads;
    this.storage = new FaultyStorage(this.platform, this.disk);
    const opening = openShop(this.storage.asInApp()).then(async (store) => {
      await store.dispatch(openBook());
      return store;
    });
    const store = await this.storage.unlessKilled(opening);
    if (store === 'killed' || store.getState().startup.phase !== 'ready') {
      expect(this.faults()).toBeGreaterThan(faultsBefore);
      return this.launch();
    }

    this.store = store;
    const look = () => ordersOf(store).forEach((order) => this.seen.add(order));
    look();
    store.subscribe(look);
    this.checkScreen();
  }

  /** Starts all of `actions` at once. Gives the outcomes that were reported before any kill. */
  async run(...actions) {
    const faultsBefore = this.faults();
    const outcomes = [];
    const work = actions.map(async (action, place) => {
      outcomes[place] = (await this.store.dispatch(THUNKS[action.kind](action))) ?? 'unchanged';
    });
    const killed = (await this.storage.unlessKilled(Promise.all(work))) === 'killed';

    const mayFail = this.faults() > faultsBefore || this.needsRestart();
    outcomes.forEach((outcome, place) => {
      if (outcome === 'failed' && mayFail) return;
      const next = after(this.expected, actions[place]);
      expect(outcome).toBe(next === this.expected ? 'unchanged' : 'saved');
      this.expected = next;
    });

    await this.checkDisk(killed ? actions[outcomes.length] : null);
    if (killed) await this.launch();
    else this.checkScreen();
    return outcomes;
  }

  faults() {
    return this.disk.failedWrites + this.disk.failedReads;
  }

  needsRestart() {
    return this.platform === 'ios' && this.disk.failedReads > this.failedReadsAtLaunch;
  }

  checkScreen() {
    const shown = shownBy(this.store);
    const timelines = pick(this.expected.timelines, Object.keys(shown.timelines));
    expect(shown).toEqual({ ...this.expected, timelines });
  }

  /**
   * Starts a second app on a sound copy of the disk, which leaves the first undisturbed. An action
   * that a kill `interrupted` was never reported, so it may be there whole or not at all.
   */
  async checkDisk(interrupted) {
    const copy = new FaultyStorage(this.platform, new FaultyDisk(this.disk.files));
    const store = await openShop(copy.asInApp());
    for (const number of numbersOf(store)) await store.dispatch(openTimeline(number));
    const shown = shownBy(store);
    const finished = interrupted && after(this.expected, interrupted);
    if (isEqual(shown, finished)) this.expected = finished;

    const { startup, book } = store.getState();
    const saved = [...this.seen, ...ordersOf(store)];
    const keys = (await copy.restarted().getAllKeys()).filter((key) => key.startsWith('timeline:'));
    // On iOS a file can outlive its key.
    const files = saved.map(keyOf).filter((key) => copy.disk.files.has(key));
    const leftovers = [
      ...difference([...keys, ...files], ordersOf(store).map(keyOf)),
      ...difference(map(book.recentTypes, 'value'), map(saved, 'serviceType')),
    ];
    expect({ shown, leftovers, startup, damagedPages: book.damagedPages }).toEqual({
      shown: this.expected,
      leftovers: [],
      startup: expect.objectContaining({ phase: 'ready', reset: [] }),
      damagedPages: [],
    });
  }
}
