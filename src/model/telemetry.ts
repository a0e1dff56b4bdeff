import * as v from 'valibot';
import { Bytes, Count } from './basics';
import { Platform } from './platform';

// Every field of an event is a number or a word from a list here, so no text of the user's can travel in one.

function oneOf<const Word extends string>(words: Word[]) {
  return v.fallback(v.picklist([...words, 'other']), 'other');
}

const Screen = oneOf(['Overview']);

const ErrorName = oneOf(['Error', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'ValiError']);

export const MAX_FRAMES = 20;

/** Where in the app's bundle each call on the stack was made. */
export const Frames = v.pipe(v.array(v.object({ line: Count, column: Count })), v.maxLength(MAX_FRAMES));

export const TelemetryEvent = v.variant('type', [
  v.object({
    type: v.literal('crash'),
    platform: Platform,
    source: v.picklist(['engine', 'screen']),
    screen: Screen,
    errorName: ErrorName,
    frames: Frames,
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
  v.object({ type: v.literal('screen_view'), platform: Platform, screen: Screen }),
]);
export type TelemetryEvent = v.InferOutput<typeof TelemetryEvent>;
