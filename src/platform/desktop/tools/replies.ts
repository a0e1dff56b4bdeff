import * as v from 'valibot';
import { Problem } from '../../../model/problem';

/** An engine that measures large volumes can take a minute to answer. */
export const TOOL_TIMEOUT_MS = 120_000;

/** Zeros are left out of a reply, and -1 stands for "unknown". */
export const Amount = v.pipe(v.nullish(v.number(), 0), v.toMinValue(0), v.transform(Math.round));

/** A time in text, as seconds since 1970. It is 0 for "never". */
export const Seconds = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((text) => Math.max(0, Math.floor(Date.parse(text) / 1000) || 0)),
);

/** An entry that is not understood is left out, and so never offered. */
export function listOf<Schema extends v.GenericSchema>(schema: Schema) {
  return v.pipe(
    v.nullish(v.array(v.unknown()), []),
    v.transform((entries) =>
      entries.flatMap((entry): v.InferOutput<Schema>[] => {
        const result = v.safeParse(schema, entry);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

export function readReply<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string,
): v.InferOutput<Schema> {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch (cause) {
    throw new Problem('tool_error', {}, { cause });
  }
}
