import { pathBytes, rawPath, type RawPath } from '../../model/path';
import { inSteps } from '../pace';
import type { Tree } from '../tree/tree';
import { expand, matchesGlob, WILDCARD } from './glob';

/** With fewer globs than this, trying them all is quicker than keeping an index. */
const WORTH_INDEXING = 16;
const LARGE_FOLDER = 1000;
const LITERAL_END = /[^*?#]{3}$/;
const LITERAL_START = /^[^*?#]{3}/;

/** Three bytes as one number. The low five bits of a letter are the same in both cases. */
function keyAt(bytes: Uint8Array, at: number): number {
  return ((bytes[at] & 31) << 10) | ((bytes[at + 1] & 31) << 5) | (bytes[at + 2] & 31);
}

/** Added to the key of a name's start, to keep it apart from that of an end. */
const AT_START = 1 << 15;

/** One pattern, without braces. */
export interface Ending<Value> {
  value: Value;
  globs: string[];
  /** How many `..` follow the globs. */
  up: number;
}

export interface OnMatch<Value> {
  (ending: Ending<Value>, node: number): void;
  /** If given, the search of a very large folder is put here, for the caller to take step by step. */
  postponed?: Iterator<void>[];
}

/**
 * Any number of path patterns as one trie, matched against a tree's name bytes. An instance is the place
 * reached after some names. It finds the globs that a name could match by the name's first and last three
 * bytes, so most names cost two look-ups, however many patterns there are.
 */
export class Patterns<Value> {
  readonly endings: Ending<Value>[] = [];
  private readonly steps: Patterns<Value>[] = [];
  private byGlob?: Map<string, Patterns<Value>>;
  /** The steps, by key. Those of the first bucket have none, and are tried for every name. */
  private buckets = [this.steps];
  private bucketOfKey?: Uint16Array;
  /** For each bucket, the first bytes that its globs allow, as a bit for each value of the low five bits. */
  private initials?: Int32Array;

  constructor(
    private readonly glob = '',
    private readonly ignoresCase = false,
    private readonly hasStar = glob.includes('*'),
  ) {}

  /** Every pattern is added before the first match. */
  add(pattern: string, value: Value, ignoresCase = false): this {
    for (const path of spellings(pattern).flatMap(expand)) {
      const names = (ignoresCase ? path.toLowerCase() : path).split('/');
      const globs = names.filter((name) => name !== '..');
      const last = globs.reduce<Patterns<Value>>((place, glob) => place.step(glob, ignoresCase), this);
      last.endings.push({ value, globs, up: names.length - globs.length });
    }
    return this;
  }

  /** The places that a name leads to from here. */
  after(name: string): Patterns<Value>[] {
    const bytes = pathBytes(name as RawPath);
    return this.steps.filter((step) => matchesGlob(step.glob, step.ignoresCase, bytes, 0, bytes.length));
  }

  /** Reports each match of a pattern that starts in `folder`. */
  matchIn(tree: Tree, folder: number, onMatch: OnMatch<Value>): void {
    const first = tree.firstChild[folder];
    const count = tree.childCount[folder];
    const match = (from: number, to: number) => this.matchRows(tree, first + from, first + to, onMatch);
    if (count > LARGE_FOLDER && onMatch.postponed) onMatch.postponed.push(inSteps(count, match));
    else match(0, count);
  }

  /** Reports each match of a pattern whose first name is that of one of these rows. */
  matchRows(tree: Tree, from: number, to: number, onMatch: OnMatch<Value>): void {
    if (!this.bucketOfKey && this.steps.length >= WORTH_INDEXING) this.index();
    const { names, nameEnd } = tree;
    const { buckets, bucketOfKey, initials } = this;
    const hasKeyless = buckets[0].length > 0;
    for (let node = from; node < to; node++) {
      if (hasKeyless) this.follow(buckets[0], tree, node, onMatch);
      else if (bucketOfKey && initials) node = firstWithKey(bucketOfKey, initials, tree, node, to);
      if (!bucketOfKey || node === to || nameEnd[node] - nameEnd[node - 1] < 3) continue;
      const byEnd = bucketOfKey[keyAt(names, nameEnd[node] - 3)];
      const byStart = bucketOfKey[keyAt(names, nameEnd[node - 1]) + AT_START];
      if (byEnd) this.follow(buckets[byEnd], tree, node, onMatch);
      if (byStart) this.follow(buckets[byStart], tree, node, onMatch);
    }
  }

  private follow(steps: Patterns<Value>[], tree: Tree, node: number, onMatch: OnMatch<Value>): void {
    const start = tree.nameStart(node);
    const end = tree.nameEnd[node];
    for (let index = 0; index < steps.length; index++) {
      const step = steps[index];
      if (!step.hasStar && step.glob.length !== end - start) continue;
      if (!matchesGlob(step.glob, step.ignoresCase, tree.names, start, end)) continue;
      for (let ending = 0; ending < step.endings.length; ending++) onMatch(step.endings[ending], node);
      if (step.steps.length > 0) step.matchIn(tree, node, onMatch);
    }
  }

  private step(glob: string, ignoresCase: boolean): Patterns<Value> {
    const key = ignoresCase ? `/${glob}` : glob;
    let step = (this.byGlob ??= new Map<string, Patterns<Value>>()).get(key);
    if (!step) {
      step = new Patterns<Value>(glob, ignoresCase);
      this.byGlob.set(key, step);
      this.steps.push(step);
    }
    return step;
  }

  private index(): void {
    const bucketOfKey = (this.bucketOfKey = new Uint16Array(2 * AT_START));
    const initials = (this.initials = new Int32Array(this.steps.length + 1));
    this.buckets = [[]];
    for (const step of this.steps) {
      const key = keyOf(step.glob);
      const bucket = key === undefined ? 0 : (bucketOfKey[key] ||= this.buckets.push([]) - 1);
      this.buckets[bucket].push(step);
      initials[bucket] |= WILDCARD.test(step.glob.charAt(0)) ? -1 : 1 << (step.glob.charCodeAt(0) & 31);
    }
  }
}

/** Nearly every row ends here. It is a function of its own, and small, so that the JIT compiles it at once. */
function firstWithKey(
  keys: Uint16Array,
  initials: Int32Array,
  { names, nameEnd }: Tree,
  from: number,
  to: number,
): number {
  let node = from;
  for (; node < to; node++) {
    const start = nameEnd[node - 1];
    const last = nameEnd[node] - 3;
    if (last < start) continue;
    const allowed = initials[keys[keyAt(names, last)]] | initials[keys[keyAt(names, start) + AT_START]];
    if (allowed & (1 << (names[start] & 31))) break;
  }
  return node;
}

function keyOf(glob: string): number | undefined {
  const bytes = pathBytes(glob as RawPath);
  if (LITERAL_END.test(glob)) return keyAt(bytes, bytes.length - 3);
  return LITERAL_START.test(glob) ? keyAt(bytes, 0) + AT_START : undefined;
}

/** As bytes. Disks differ in the normal form that they keep names in. */
function spellings(pattern: string): string[] {
  if (/^[ -~]*$/.test(pattern)) return [pattern];
  return [...new Set([pattern.normalize('NFC'), pattern.normalize('NFD')])].map(rawPath);
}
