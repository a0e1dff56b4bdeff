import * as v from 'valibot';
import { Consequence, ProfileKind } from '../model/cleanup-profile';

/** `*` is any part of one name, `?` one byte, `#` one digit, `{a,b}` each of them, and `..` the folder above. */
const Pattern = v.pipe(v.string(), v.regex(/^(?!.*\/\/)[^{}]*(\{.*\}[^{}]*)?$/), v.nonEmpty());
const Patterns = v.pipe(v.array(Pattern), v.nonEmpty());
const Command = v.pipe(v.string(), v.nonEmpty());
const Yes = v.literal(true);

const Options = v.object({
  /** Items are folders unless this says otherwise. A link is never one. */
  takes: v.picklist(['files', 'both']),
  platform: v.literal('android'),
  /** It is about any app's data, so it keeps out of what another rule names. The first `*` is the owner. */
  isGeneric: Yes,
  /** No suggestion takes its items. */
  isUnproven: Yes,
  /** All its items in one home are one row. A `whole` row cannot go in part. */
  row: v.picklist(['shared', 'whole']),
  /** The file that goes with an item, as a replacement in its path. */
  companion: v.tuple([v.instance(RegExp), v.string()]),

  /** Each must be in the project's folder, or for other items in the folder that holds them. */
  beside: Patterns,
  /** Each must be in the item. This and all the paths below start at the item. */
  inside: Patterns,
  /** None may be in the item. */
  without: Patterns,
  /** Everything in the item must have such a name. */
  only: Pattern,
  /** Paths that are passed over. */
  except: v.instance(RegExp),
  /** The start of this file must match. */
  says: v.strictObject({ file: v.string(), text: v.instance(RegExp) }),
  minAgeDays: v.pipe(v.number(), v.minValue(1)),
  minBytes: v.pipe(v.number(), v.minValue(1)),
  isIgnoredByGit: Yes,
  /** A JSON file whose `folder` must be the address of a local folder that is gone. */
  orphanedIn: v.string(),
  /** The versions that stay: the newest, those that a settings file names, and the targets of links. */
  keeps: v.partial(v.strictObject({ newest: Yes, namedIn: Patterns, linkedFrom: Patterns })),

  /** What in it cannot be made again, which makes it high risk. */
  precious: Patterns,
  /** If it holds this, projects run from it. */
  linkedThrough: Pattern,
  /** The file that gives an item its name: keys of a property list, or else all its text. */
  record: v.strictObject({
    file: v.string(),
    names: v.optional(v.array(v.string())),
    /** Values without which the item is not offered. */
    needs: v.optional(v.record(v.string(), v.number())),
  }),
  programs: v.array(v.string()),
  /** The command that brings an item back, or one for each lock file. `{name}` is the item's name. */
  restore: v.union([Command, v.record(Pattern, Command)]),
  /** Only the tool itself cleans it, with this command if there is one. */
  report: v.union([Yes, Command]),
});

/** A CleanupProfile as it is written. docs/profiles.md explains how to add one. */
export const Rule = v.strictObject({
  id: v.pipe(v.string(), v.slug()),
  name: v.string(),
  kind: ProfileKind,
  consequence: Consequence,
  /** From each home (`~/`), the root, a `$VARIABLE`'s folder, any folder (`**`), or else from a project. */
  paths: Patterns,
  /** A path in a home that must match, and a neighbour that must not. */
  example: v.tuple([v.string(), v.string()]),
  ...v.partial(Options).entries,
});
export type Rule = v.InferOutput<typeof Rule>;
