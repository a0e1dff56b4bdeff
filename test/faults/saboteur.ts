import { joinPath } from '../../src/model/path';
import { Problem } from '../../src/model/problem';

const WRITES = ['files.makeFolder', 'files.rename', 'files.purge', 'journals.append', 'journals.remove'];

/**
 * How an operation fails. `effect` is how much of it happens first. A fault that `lasts` also hits every later
 * write, or every later operation, until the app is started again.
 */
export const FAULTS = {
  'no space': { code: 'no_space', onlyWrites: true },
  'no permission': { code: 'permission' },
  'I/O error': { code: 'io_error', effect: 'half' },
  'I/O error after the effect': { code: 'io_error', effect: 'whole', onlyWrites: true },
  'no space from then on': { code: 'no_space', effect: 'half', onlyWrites: true, lasts: true },
  'no permission from then on': { code: 'permission', onlyWrites: true, lasts: true },
  'I/O errors from then on': { code: 'io_error', lasts: true },
  // Dying before a read leaves the same disk as dying before the next write.
  'kill -9': { kills: true, onlyWrites: true },
  'kill -9 halfway through': { kills: true, effect: 'half', only: ['journals.append', 'files.purge'] },
};

const never = new Promise(() => {});

/** Stands between the engine and the real disk and database, and fails one chosen operation. */
export class Saboteur {
  /** How many operations each kind of fault could have hit, since one was armed. */
  points = Object.fromEntries(Object.keys(FAULTS).map((kind) => [kind, 0]));
  /** The operation that was hit. */
  struck;
  #fault;
  #triggers = [];
  #inFlight = new Set();
  #isDead = false;

  constructor(real, onPurge = () => {}) {
    this.real = real;
    this.onPurge = onPurge;
    const wrapped = (port, methods = Object.keys(real[port])) => ({
      ...real[port],
      ...Object.fromEntries(methods.map((name) => [name, (...values) => this.#call(port, name, values)])),
    });
    this.ports = {
      ...real,
      folderReader: undefined,
      files: wrapped('files'),
      journals: wrapped('journals'),
      programs: real.programs && wrapped('programs'),
      database: wrapped('database', ['query']),
    };
  }

  /** `fault` is `{ kind, at }`: one of `FAULTS`, and which operation it hits, counted from 1. */
  arm(fault) {
    this.#fault = { ...FAULTS[fault.kind], ...fault };
  }

  armAt(operation, fault) {
    this.#triggers.push({ operation, left: 1, fire: () => this.arm(fault) });
  }

  /** Stops the engine dead just before its `nth` such operation. */
  crashAt(operation, nth) {
    return new Promise((resolve) =>
      this.#triggers.push({ operation, left: nth, fire: () => resolve(this.crash()) }),
    );
  }

  async crash() {
    this.#isDead = true;
    await Promise.allSettled(this.#inFlight);
  }

  async #call(port, method, values) {
    const operation = `${port}.${method}`;
    for (const trigger of this.#triggers)
      if (trigger.operation === operation && --trigger.left === 0) trigger.fire();
    // The database of a dead engine saves nothing, but must answer for RxDB to let go of it.
    if (this.#isDead) return port === 'database' ? [] : never;
    if (!this.#hits(operation, values)) return this.#perform(port, method, values);

    const { code, effect, kills } = this.#fault;
    const isFirst = !this.struck;
    this.struck ??= `${operation} ${String(values[0])}`;
    if (isFirst && effect === 'whole') await this.#perform(port, method, values).catch(() => {});
    if (isFirst && effect === 'half') await this.#performHalf(operation, values);
    if (kills) process.kill(process.pid, 'SIGKILL');
    throw port === 'database' ? new Error(`SQLite: ${code}`) : new Problem(code);
  }

  #hits(operation, [first]) {
    if (!this.#fault) return false;
    const isWrite =
      WRITES.includes(operation) || (operation === 'database.query' && !first.startsWith('SELECT'));
    const canHit = ({ onlyWrites, only = [operation] }) =>
      (isWrite || !onlyWrites) && only.includes(operation);
    for (const [kind, fault] of Object.entries(FAULTS)) if (canHit(fault)) this.points[kind]++;
    const { kind, at, lasts } = this.#fault;
    return canHit(this.#fault) && (lasts ? this.points[kind] >= at : this.points[kind] === at);
  }

  async #perform(port, method, values) {
    if (method === 'purge') this.onPurge(values[0]);
    const call = this.real[port][method](...values);
    this.#inFlight.add(call);
    return call.finally(() => this.#inFlight.delete(call));
  }

  async #performHalf(operation, [target, text]) {
    const { files, journals } = this.real;
    if (operation === 'journals.append') await journals.append(target, text.slice(0, text.length / 2));
    if (operation !== 'files.purge') return;
    this.onPurge(target);
    const file = (await files.list(target).catch(() => [])).find(({ kind }) => kind === 'file');
    if (file) await files.purge(joinPath(target, file.name)).catch(() => {});
  }
}
