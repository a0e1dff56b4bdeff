import * as v from 'valibot';
import { Bytes, Count } from './basics';
import { Platform } from './platform';

// Every field of an event is a number or a word from a list here, so no text of the user's can travel in one.

function oneOf<const Word extends string>(words: Word[]) {
  return v.fallback(v.picklist([...words, 'other']), 'other');
}

export const ScreenName = oneOf([
  'overview',
  'diskMap',
  'largeFiles',
  'duplicates',
  'devCleanup',
  'leftovers',
  'uninstaller',
  'caches',
  'reports',
  'report',
  'compare',
  'history',
  'settings',
  'permissions',
  'alwaysKeep',
]);
export type ScreenName = v.InferOutput<typeof ScreenName>;

const ErrorName = oneOf(['Error', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'ValiError']);

const MAX_FRAMES = 20;

export const Crash = v.object({
  errorName: ErrorName,
  /** Where in the app's bundle each call on the stack was made. */
  frames: v.pipe(v.array(v.object({ line: Count, column: Count })), v.maxLength(MAX_FRAMES)),
});
export type Crash = v.InferOutput<typeof Crash>;

/** All that is ever reported of an error. Its message, and the names and paths in its stack, stay behind. */
export function crashOf(error: unknown): Crash {
  if (!(error instanceof Error)) return { errorName: 'other', frames: [] };
  const stack = String(error.stack);
  // A stack starts with the message, where a file's name could pass for a frame.
  const heading = `${String(error)}\n`;
  const calls = stack.startsWith(heading) ? stack.slice(heading.length) : '';
  const frames = [...calls.matchAll(/^ +at .*:(\d{1,9}):(\d{1,9})\)?$/gm)]
    .slice(0, MAX_FRAMES)
    .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
  return { errorName: v.parse(ErrorName, error.name), frames };
}

export const TelemetryEvent = v.variant('type', [
  v.object({
    type: v.literal('crash'),
    platform: Platform,
    source: v.picklist(['engine', 'screen']),
    screen: ScreenName,
    ...Crash.entries,
  }),
  v.object({
    type: v.literal('session'),
    platform: Platform,
    seconds: Count,
    scans: Count,
    scannedFiles: Count,
    scannedBytes: Bytes,
    runs: Count,
    freedBytes: Bytes,
  }),
  v.object({ type: v.literal('screen_view'), platform: Platform, screen: ScreenName }),
]);
export type TelemetryEvent = v.InferOutput<typeof TelemetryEvent>;
