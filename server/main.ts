import { startServer } from './server';
import { readSettings } from './settings';

try {
  const server = await startServer(readSettings(process.env), process.stdout);
  // npm passes on a signal that the terminal has already sent, so it can come twice.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
} catch (error) {
  console.error(`The purchase server cannot run. See docs/server.md.\n${explain(error)}`);
  process.exit(1);
}

function explain(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explain).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${explain(error.cause)}` : error.message;
}
