/** `reject` fails one write, `full` fails it and all later ones, `die` kills the app after it. */
export const WRITE_FAULTS = ['reject', 'full', 'die'] as const;
type WriteFault = (typeof WRITE_FAULTS)[number];

export class Killed extends Error {}

/** What outlives the app: named values, each write atomic, with faults planned ahead. */
export class FaultyDisk {
  readonly files: Map<string, string>;
  full = false;
  failedWrites = 0;
  failedReads = 0;
  private writePlan: (WriteFault | undefined)[] = [];
  private readPlan: (true | undefined)[] = [];

  constructor(files: Iterable<[string, string]> = []) {
    this.files = new Map(files);
  }

  /** Lets `skip` writes pass first. */
  failWrite(fault: WriteFault, skip = 0) {
    this.writePlan[skip] = fault;
  }

  failRead(skip = 0) {
    this.readPlan[skip] = true;
  }

  read(name: string) {
    if (!this.readPlan.shift()) return this.files.get(name) ?? null;
    this.failedReads += 1;
    throw new Error('The read failed');
  }

  /** One atomic write. A null value removes its name. */
  write(changes: [string, string | null][], { needsRoom = true } = {}) {
    const fault = this.writePlan.shift();
    if (fault === 'full') this.full = true;
    const refused = needsRoom && (this.full || fault === 'reject');
    if (fault || refused) this.failedWrites += 1;
    for (const [name, value] of refused ? [] : changes) {
      if (value === null) this.files.delete(name);
      else this.files.set(name, value);
    }
    if (fault === 'die') throw new Killed();
    if (refused) throw new Error('The disk is full');
  }
}
