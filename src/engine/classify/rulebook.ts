import { PROFILES, type Profile } from '../../rules/catalog';
import { KEPT, KEPT_UNLESS_GRANTED, LIVE_STATE, SEALED, SEALED_FILES } from '../../rules/never-offer';
import { CREDENTIALS } from '../../rules/refused';
import * as zones from '../../rules/zones';
import { pacer, type Pace } from '../pace';
import type { ScanPorts } from '../ports';
import type { Device } from '../ports/device';
import { expand } from './glob';
import { Mark } from './marks';
import { Patterns } from './patterns';

export interface Zone {
  marks: number;
  paths: string[];
  takes?: 'files' | 'folders';
  /** Rules that protect ignore letter case, unless the name is also a common word in source trees. */
  isCaseExact?: boolean;
  role?: 'home' | 'live_state' | 'credentials' | 'unless_granted';
}

/** What a pattern stands for. */
export type Meaning = Zone | Profile;

export interface Rulebook {
  /** Patterns that start in any folder. */
  anywhere: Patterns<Meaning>;
  /** The others, whose first name is `~`, a `$VARIABLE`, or empty for the root. */
  anchored: Patterns<Meaning>;
}

const holding = (marker: string) => `**/${marker}${'/..'.repeat(marker.split('/').length)}`;

export const MEDIA_ZONE: Zone = { marks: Mark.Media, paths: zones.MEDIA, takes: 'files' };

const ZONES: Zone[] = [
  {
    marks: 0,
    role: 'home',
    paths: [holding('Library/{Caches,Developer,Application Support}')],
    takes: 'folders',
    isCaseExact: true,
  },
  { marks: Mark.Documents, paths: zones.DOCUMENTS, takes: 'folders', isCaseExact: true },
  { marks: Mark.Synced, paths: zones.SYNCED, takes: 'folders' },
  { marks: Mark.Synced, paths: zones.SYNC_MARKERS.map(holding) },
  { marks: Mark.Synced, paths: zones.SYNC_MARKER_FILES.map(holding), takes: 'files' },
  { marks: Mark.Kept, paths: KEPT },
  { marks: Mark.Kept, paths: LIVE_STATE, role: 'live_state' },
  { marks: Mark.Kept, paths: CREDENTIALS.map((path) => `~/${path}`), role: 'credentials' },
  { marks: Mark.Kept, paths: KEPT_UNLESS_GRANTED, role: 'unless_granted' },
  { marks: Mark.Sealed, paths: SEALED },
  { marks: Mark.Sealed, paths: SEALED_FILES, takes: 'files' },
  { marks: Mark.Package, paths: zones.PACKAGES, takes: 'folders' },
  { marks: Mark.ToolFolder, paths: zones.TOOL_FOLDERS, isCaseExact: true },
  { marks: Mark.AppData, paths: zones.APP_DATA, isCaseExact: true },
  { marks: Mark.Trash, paths: zones.TRASH },
  { marks: Mark.WorkTree | Mark.Repository | Mark.Project, paths: zones.REPOSITORIES },
  MEDIA_ZONE,
];

/** The folders in a home in which each tool has a folder of its own. In the home itself, those are hidden. */
const SHARED_FOLDERS = [
  /Library\/(Caches|Application Support|Logs)\//,
  /\.(cache|config|local\/(share|state))\//,
  /(\.var\/app\/[^/]+\/|snap\/[^/]+\/[^/]+\/\.)(cache|config)\//,
  /(?=\.)(?!\.(cache|config|local|var)\/)/,
];
const TOOL_FOLDER = new RegExp(`^~/(${SHARED_FOLDERS.map(({ source }) => source).join('|')})[^*/][^/]*`);

export const isProjectPath = (pattern: string) => !/^([~/$]|\*\*|\{,\/)/.test(pattern);

function toolFolders(profiles: Profile[]): Zone {
  const paths = profiles
    .flatMap((profile) => (profile.isGeneric ? [] : profile.paths))
    .flatMap(expand)
    .flatMap((path) => TOOL_FOLDER.exec(path)?.[0] ?? []);
  return { marks: Mark.ToolFolder, paths: [...new Set(paths)] };
}

function projects(profiles: Profile[]): Zone {
  const markers = profiles.flatMap(({ paths, beside }) =>
    beside && isProjectPath(paths[0]) ? [beside[0]] : [],
  );
  return {
    marks: Mark.Project,
    paths: [...new Set([...markers, ...zones.PROJECT_MARKERS].flatMap(expand))].map(holding),
  };
}

async function compile(platform: Device['platform'], pace: Pace): Promise<Rulebook> {
  const rulebook = { anywhere: new Patterns<Meaning>(), anchored: new Patterns<Meaning>() };
  const profiles = PROFILES.filter((profile) => (profile.platform ?? platform) === platform);
  for (const meaning of [toolFolders(profiles), projects(profiles), ...ZONES, ...profiles]) {
    const ignoresCase = 'marks' in meaning && !meaning.isCaseExact;
    for (const path of meaning.paths) {
      if (path.startsWith('**/')) rulebook.anywhere.add(path.slice('**/'.length), meaning, ignoresCase);
      else rulebook[isProjectPath(path) ? 'anywhere' : 'anchored'].add(path, meaning, ignoresCase);
    }
    await pace();
  }
  return rulebook;
}

const rulebooks: Partial<Record<Device['platform'], Promise<Rulebook>>> = {};

/** All the rules, ready to match. The first call compiles them. */
export function rulebookFor({ device, clock }: ScanPorts): Promise<Rulebook> {
  return (rulebooks[device.platform] ??= compile(device.platform, pacer(clock)));
}
