import * as v from 'valibot';
import { Count, DateTime, Id } from './basics';
import { RawPath } from './path';

/** The ways in which apps are installed. Each has its own list of apps, and its own places for their data. */
const AppSystem = v.picklist(['mac', 'flatpak', 'snap', 'phone']);
export type AppSystem = v.InferOutput<typeof AppSystem>;

/** An app, or anything else that is installed and can have data. */
const App = v.object({
  path: RawPath,
  name: v.string(),
  version: v.optional(v.string()),
  /** Ids and `names` are in lower case, since that is how they are compared. */
  id: v.optional(v.string()),
  helperIds: v.array(v.string()),
  names: v.array(v.string()),
  /** Changes with its Info.plist. Only an app that was read in full has one. */
  stamp: v.optional(v.string()),
});
export type App = v.InferOutput<typeof App>;

/** An app that an earlier scan came across. */
export const SeenApp = v.object({ id: Id, app: App, seenAt: DateTime });

/** How an item belongs to an app. It holds all that is needed to check that again without a snapshot. */
export const Belonging = v.object({
  appId: v.string(),
  appName: v.string(),
  isLeftover: v.boolean(),
  kind: v.picklist(['app', 'cache', 'logs', 'settings', 'sign_ins', 'login_item', 'user_data']),
  evidence: v.picklist(['id', 'helper', 'name', 'group', 'known', 'program']),
  /** The item stays while an app has one of these ids or names, or is at one of these paths. */
  keptBy: v.optional(
    v.object({ system: AppSystem, home: RawPath, keys: v.array(v.string()), paths: v.array(RawPath) }),
  ),
});
export type Belonging = v.InferOutput<typeof Belonging>;

/** What a person is told of that. */
export type Owner = Pick<Belonging, 'appName' | 'isLeftover' | 'kind' | 'evidence'>;

/** Only an app that the Uninstaller lists has a node, and files. */
export const InstalledApp = v.object({
  app: App,
  /** It is not in another home, or on another Mac's disk. */
  isOwn: v.optional(v.boolean(), false),
  node: v.optional(Count),
  files: v.array(v.object({ node: Count, belonging: Belonging })),
});
export type InstalledApp = v.InferOutput<typeof InstalledApp>;

/** Why a list of installed apps is not complete. */
export const AppListGap = v.object({
  cause: v.picklist(['unreadable', 'not_scanned', 'no_list']),
  path: RawPath,
});
export type AppListGap = v.InferOutput<typeof AppListGap>;
