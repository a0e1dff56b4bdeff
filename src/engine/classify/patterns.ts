import { pathBytes, rawPath, type RawPath } from '../../model/path';
import type { Tree } from '../tree/tree';
import { expand, matchesGlob } from './glob';

const BUCKETS = 4096;
/** With fewer globs than this, trying them all is quicker than keeping an index. */
const WORTH_INDEXING = 16;
const LITERAL_END = /[^*?#]{3}$/;
const LITERAL_START = /^[^*?#]{3}/;

/** The low five bits of a letter are the same in both cases. */
const bucketOf = (a: number, b: number, c: number) => ((a & 31) * 1031 + (b & 31) * 32 + (c & 31)) % BUCKETS;
const bucketAt = (text: string, at: number) =>
  bucketOf(text.charCodeAt(at), text.charCodeAt(at + 1), text.charCodeAt(at + 2));

/** One pattern, without braces. */
export interface Ending<Value> {
  value: Value;
  globs: string[];
  /** How many `..` follow the globs. */
  up: number;
}

export type OnMatch<Value> = (ending: Ending<Value>, node: number) => void;

/**
 * Any number of path patterns as one trie, matched against a tree's name bytes. An instance is the place
 * reached after some names. It finds the globs that a name could match by the name's first and last three
 * bytes, so most names cost two look-ups, however many patterns there are.
 */
export class Patterns<Value> {
  readonly endings: Ending<Value>[] = [];
  private readonly steps: Patterns<Value>[] = [];
  private byGlob?: Map<string, Patterns<Value>>;
  private unindexed = this.steps;
  private byEnd?: (Patterns<Value>[] | undefined)[];
  private byStart?: (Patterns<Value>[] | undefined)[];

  constructor(
    private readonly glob = '',
    private readonly ignoresCase = false,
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
    if (this.steps.length > 0) this.matchRows(tree, first, first + tree.childCount[folder], onMatch);
  }

  /** Reports each match of a pattern whose first name is that of one of these rows. */
  matchRows(tree: Tree, from: number, to: number, onMatch: OnMatch<Value>): void {
    if (!this.byEnd && this.steps.length >= WORTH_INDEXING) this.index();
    const { names, nameEnd } = tree;
    const { unindexed, byEnd, byStart } = this;
    for (let node = from, start = tree.nameStart(from); node < to; start = nameEnd[node++]) {
      const end = nameEnd[node];
      if (unindexed.length > 0) this.follow(unindexed, tree, node, onMatch);
      if (!byEnd || !byStart || end - start < 3) continue;
      const ending = byEnd[bucketOf(names[end - 3], names[end - 2], names[end - 1])];
      if (ending) this.follow(ending, tree, node, onMatch);
      const starting = byStart[bucketOf(names[start], names[start + 1], names[start + 2])];
      if (starting) this.follow(starting, tree, node, onMatch);
    }
  }

  private follow(steps: Patterns<Value>[], tree: Tree, node: number, onMatch: OnMatch<Value>): void {
    for (const step of steps) {
      if (!matchesGlob(step.glob, step.ignoresCase, tree.names, tree.nameStart(node), tree.nameEnd[node]))
        continue;
      for (const ending of step.endings) onMatch(ending, node);
      step.matchIn(tree, node, onMatch);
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
    const buckets = () => new Array<Patterns<Value>[] | undefined>(BUCKETS).fill(undefined);
    [this.byEnd, this.byStart, this.unindexed] = [buckets(), buckets(), []];
    for (const step of this.steps) {
      if (LITERAL_END.test(step.glob))
        (this.byEnd[bucketAt(step.glob, step.glob.length - 3)] ??= []).push(step);
      else if (LITERAL_START.test(step.glob)) (this.byStart[bucketAt(step.glob, 0)] ??= []).push(step);
      else this.unindexed.push(step);
    }
  }
}

/** As bytes. Disks differ in the normal form that they keep names in. */
function spellings(pattern: string): string[] {
  if (/^[ -~]*$/.test(pattern)) return [pattern];
  return [...new Set([pattern.normalize('NFC'), pattern.normalize('NFD')])].map(rawPath);
}
