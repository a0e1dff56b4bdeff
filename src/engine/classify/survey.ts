import { ancestorsOf, isWithin, joinPath, type RawPath } from '../../model/path';
import type { Profile } from '../../rules/catalog';
import { SYNC_MARKER_FILES, SYNC_MARKERS } from '../../rules/zones';
import { inSteps, takeSteps } from '../pace';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { anchorsOf, type Anchor } from './anchors';
import { expand, WILDCARD } from './glob';
import { isLack } from './lookups';
import { Mark, passedDown } from './marks';
import type { Ending, OnMatch, Patterns } from './patterns';
import { MEDIA_ZONE, rulebookFor, type Meaning, type Zone } from './rulebook';
import type { Search } from './search';
import { above, holds } from './select';

const DOT = '.'.charCodeAt(0);
const APP_ID = /^(com|org|net|io|dev|app|[a-z]{2})\.[^.]+\./;

/** A node at a path that a profile names. It has yet to pass the profile's conditions. */
export interface Candidate {
  node: number;
  profile: Profile;
  /** The pattern's names, down to the node's. */
  globs: string[];
  anchor?: Anchor;
}

/** Matches all the rules' paths against a tree: it marks the nodes, and gathers the profiles' candidates. */
export class Survey {
  readonly candidates: Candidate[] = [];
  /** What is refused with all that is in it. */
  readonly guarded = new Map<number, 'live_state' | 'credentials'>();
  anchors: Anchor[] = [];
  private readonly macHomes = new Set<number>();
  private readonly postponed: Iterator<void>[] = [];

  private constructor(private readonly search: Search) {}

  static async of(search: Search): Promise<Survey> {
    const survey = new Survey(search);
    const { tree, ports, pace } = search;
    const { anywhere, anchored } = await rulebookFor(ports);
    const locations = tree.children(TOP);
    const firstInside = locations.length + 1;

    const onMatch = survey.recorder();
    const matchRows = (from: number, to: number) =>
      anywhere.matchRows(tree, Math.max(from, firstInside), to, onMatch);
    await takeSteps(inSteps(tree.count, matchRows), pace);
    await survey.catchUp();
    survey.clearHomes();
    for (const location of locations) {
      for (const folder of ancestorsOf(tree.name(location))) survey.descend([anywhere], folder, location);
      await survey.lookForSyncAbove(location);
    }

    survey.anchors = anchorsOf(
      search,
      [...survey.macHomes].map((home) => tree.path(home)),
    );
    for (const anchor of survey.anchors) {
      survey.matchFrom(anchor, anchored);
      await pace();
    }
    await survey.catchUp();
    await takeSteps(
      inSteps(tree.count, (from, to) => survey.passMarksDown(Math.max(from, firstInside), to)),
      pace,
    );
    return survey;
  }

  private matchFrom(anchor: Anchor, anchored: Patterns<Meaning>): void {
    const { tree } = this.search;
    const places = anchor.prefix
      .split('/')
      .reduce((before, name) => before.flatMap((place) => place.after(name)), [anchored]);
    const folder = tree.find(anchor.path);
    if (folder !== undefined) {
      const onMatch = this.recorder(anchor);
      for (const place of places) place.matchIn(tree, folder, onMatch);
      if (anchor.prefix.startsWith('$')) {
        this.mark(folder, Mark.ToolFolder | Mark.HoldsKept);
        for (const ending of places.flatMap((place) => place.endings)) onMatch(ending, folder);
      }
    }
    for (const location of tree.children(TOP)) {
      if (location !== folder && isWithin(tree.name(location), anchor.path))
        this.descend(places, anchor.path, location, anchor);
    }
  }

  /** Follows patterns from a folder above a location, along the location's path, and on into it. */
  private descend(start: Patterns<Meaning>[], from: RawPath, location: number, anchor?: Anchor): void {
    const { tree, marks } = this.search;
    const names = tree.name(location).slice(from.length).split('/').filter(Boolean);
    let places = start;
    names.forEach((name, index) => {
      places = places.flatMap((place) => place.after(name));
      for (const { value: zone } of places.flatMap((place) => place.endings)) {
        if (!('marks' in zone) || zone.takes === 'files' || zone.role === 'unless_granted') continue;
        this.guard(zone, location, anchor);
        if (zone.marks !== Mark.Package) marks[location] |= zone.marks;
        else if (index === names.length - 1) this.enter(zone, location, name);
        else if (!APP_ID.test(name)) marks[location] |= Mark.InPackage;
      }
    });
    for (const place of places) place.matchIn(tree, location, this.recorder(anchor));
  }

  private recorder(anchor?: Anchor): OnMatch<Meaning> {
    const { tree, marks } = this.search;
    const onMatch: OnMatch<Meaning> = (ending, node) => {
      // Most matches by far are pictures.
      if (ending.value !== MEDIA_ZONE) this.record(ending, node, anchor);
      else if (!tree.isFolder(node)) marks[node] |= Mark.Media;
    };
    return Object.assign(onMatch, { postponed: this.postponed });
  }

  private async catchUp(): Promise<void> {
    for (let steps = this.postponed.pop(); steps; steps = this.postponed.pop())
      await takeSteps(steps, this.search.pace);
  }

  private record({ value, globs, up }: Ending<Meaning>, matched: number, anchor?: Anchor): void {
    const { tree } = this.search;
    const node = above(tree, matched, up);
    if (!('marks' in value)) {
      this.candidates.push({ node, profile: value, globs: up ? globs.slice(0, -up) : globs, anchor });
    } else if (!value.takes || tree.isFolder(matched) === (value.takes === 'folders')) {
      this.guard(value, node, anchor);
      if (node !== TOP) this.enter(value, node);
      else this.mark(tree.lineage(matched)[0], value.marks);
    }
  }

  private enter({ marks, role }: Zone, node: number, name?: string): void {
    if (role === 'home') this.macHomes.add(node);
    if (role === 'unless_granted' && this.holdsGranted(node)) return;
    if (marks !== Mark.Package || this.isPackage(node, name)) this.mark(node, marks);
  }

  private guard({ role }: Zone, node: number, anchor?: Anchor): void {
    if (role === 'live_state' || (role === 'credentials' && anchor?.kind === 'own'))
      this.guarded.set(node, role);
  }

  private mark(node: number, bits: number): void {
    const { tree, marks } = this.search;
    marks[node] |= bits;
    if (!(bits & (Mark.Kept | Mark.HoldsKept))) return;
    for (let at = tree.parent[node]; at !== TOP; at = tree.parent[at]) marks[at] |= Mark.HoldsKept;
  }

  private holdsGranted(folder: number): boolean {
    const { tree, ports, granted } = this.search;
    const path = tree.path(folder);
    return [ports.device.home, ...granted].some((own) => own && isWithin(own, path));
  }

  /** `org.example.app` is an app's data, and `shop.app` can be a web site's sources. */
  private isPackage(folder: number, name: string = this.search.tree.name(folder)): boolean {
    const { tree } = this.search;
    if (holds(tree, folder, '{Contents,Info.plist}')) return true;
    return !APP_ID.test(name) && !holds(tree, folder, '{.git,package.json,*.csproj}');
  }

  private async lookForSyncAbove(location: number): Promise<void> {
    const { tree, marks, lookups } = this.search;
    const markers = [...SYNC_MARKERS.flatMap(expand), ...SYNC_MARKER_FILES].filter(
      (name) => !WILDCARD.test(name),
    );
    const looks = ancestorsOf(tree.name(location))
      // Asking for a name directly in /home or /net makes the automounter try to mount it.
      .filter((folder) => !['/', '/home', '/net'].includes(folder))
      .flatMap((folder) =>
        markers.map(async (name) => {
          const entry = await lookups.stat(joinPath(folder, name));
          return !isLack(entry) && (entry.kind === 'file' || !SYNC_MARKER_FILES.includes(name));
        }),
      );
    if ((await Promise.all(looks)).includes(true)) marks[location] |= Mark.Synced;
  }

  /** A home with its settings under Git, or a stray `package.json`, is still not one big project. */
  private clearHomes(): void {
    const { tree, marks, ports } = this.search;
    const own = ports.device.home && tree.find(ports.device.home);
    for (const home of [...this.macHomes, ...(own ? [own] : [])])
      marks[home] &= ~(Mark.Project | Mark.Repository | Mark.ToolFolder);
  }

  private passMarksDown(from: number, to: number): void {
    const { marks, tree } = this.search;
    const { parent, flags, names, nameEnd } = tree;
    for (let node = from; node < to; node++) {
      marks[node] |= passedDown(marks[parent[node]]);
      if (flags[node] & Flag.Folder && names[nameEnd[node - 1]] === DOT) marks[node] |= Mark.AppData;
      if (flags[node] & Flag.Special) this.mark(node, Mark.Kept);
    }
  }
}
