import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const REDIRECT_FILE = 'open.html';

/** A page that leads to the link. Other users can read a command line, so a browser is given this instead. */
export function redirectFile(dataFolder: string): string {
  return path.join(dataFolder, REDIRECT_FILE);
}

export function publishLink(dataFolder: string, link: string): Promise<void> {
  const page = `<!doctype html>
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="0;url=${link}">
<title>Mac Storage Cleaner</title>
`;
  return writeFile(redirectFile(dataFolder), page, { mode: 0o600 });
}

/** The link of the latest launch, which may have ended since. */
export async function publishedLink(dataFolder: string): Promise<string | undefined> {
  const page = await readFile(redirectFile(dataFolder), 'utf8').catch(() => '');
  return /url=(.+)">/.exec(page)?.[1];
}
