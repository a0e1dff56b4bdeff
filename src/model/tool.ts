import * as v from 'valibot';
import { Bytes, Count } from './basics';
import { isWithin, RawPath } from './path';

/** The tools that are locations of their own. A tool's name is its location's path, which no folder can have. */
export const TOOLS = ['Docker', 'Simulator'] as const;
export type ToolName = (typeof TOOLS)[number];

/** The tool whose location a path is in. Nothing for a path on a disk. */
export function toolAt(path: string): ToolName | undefined {
  return TOOLS.find((tool) => isWithin(path, tool));
}

/** The last name in an object's path is its label and then its id. */
export const objectIdIn = (name: string) => name.slice(name.lastIndexOf(' ') + 1);

/** Each is a folder in its tool's location. */
const ObjectKind = v.picklist([
  'containers',
  'volumes',
  'images',
  'shared-layers',
  'build-cache',
  'devices',
  'runtimes',
]);
export type ObjectKind = v.InferOutput<typeof ObjectKind>;

/** Something that takes space, and that only its tool lists and removes. */
export const ToolObject = v.object({
  kind: ObjectKind,
  /** What the tool's own command line calls it. It has no space or slash. */
  id: v.string(),
  label: v.string(),
  /** What removing it alone frees. */
  sizeBytes: Bytes,
  modifiedSeconds: Count,
  /** Text that changes when the object is replaced or altered. */
  version: v.string(),
  /** It runs, or something that runs uses it. */
  isRunning: v.optional(v.boolean()),
  /** The `objectKey` of each object that has to go before it can. */
  neededBy: v.optional(v.array(v.string())),
  /** The file or folder that is this object and nothing else. */
  storedAs: v.optional(RawPath),
});
export type ToolObject = v.InferOutput<typeof ToolObject>;

export const objectKey = ({ kind, id }: Pick<ToolObject, 'kind' | 'id'>) => `${kind}/${id}`;

/** What a tool told a scan. */
export const ToolListing = v.object({
  objects: v.array(ToolObject),
  /** The disk images or folders in which the objects lie mixed with other data. */
  storedIn: v.array(RawPath),
  /** What each of those took when it was scanned, objects and all. */
  wholeBytes: v.optional(v.record(v.string(), Bytes)),
  /** Tells apart several engines on one machine. */
  address: v.optional(v.string()),
  /** Why it told nothing. */
  silence: v.optional(v.picklist(['stopped', 'denied', 'slow', 'failed'])),
});
export type ToolListing = v.InferOutput<typeof ToolListing>;

/** `com.apple.CoreSimulator.SimRuntime.iOS-18-0` is "iOS 18.0". */
export function runtimeName(identifier: string): string {
  return identifier.replace(/^com\.apple\.CoreSimulator\.SimRuntime\.(\w+)-(\d+)-(\d+)$/, '$1 $2.$3');
}
