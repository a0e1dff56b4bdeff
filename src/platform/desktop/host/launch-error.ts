/** A reason not to start that the user can act on. */
export class LaunchError extends Error {}

/** Ends a command. A mistake of the user's or a refusal of the system's needs no stack trace. */
export function exitWith(error: unknown): never {
  const isExpected = error instanceof LaunchError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
