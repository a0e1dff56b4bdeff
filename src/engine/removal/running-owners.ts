import { foldPath, joinPath, pathText, type RawPath } from '../../model/path';
import { Lookups } from '../classify/lookups';
import { readPropertyList } from '../classify/property-list';
import type { Ports } from '../ports';

/** An app's own executable. Its helpers and extensions lie deeper, and often run while it is closed. */
const APP_EXECUTABLE = /^(.*?\/([^/]+)\.app\/Contents)\/MacOS\/[^/]+$/;

/** Looks at what runs now. The result names the first of some `programsOf` that does. */
export async function runningOwners(
  ports: Ports,
): Promise<(programs: readonly string[]) => string | undefined> {
  const lookups = new Lookups(ports);
  const running = new Map<string, string>();
  const byPath = new Map((await ports.programs?.running())?.map(({ path, program }) => [path, program]));
  await Promise.all(
    [...byPath].map(async ([path, program]) => {
      const [, contents, app] = (APP_EXECUTABLE.exec(path) ?? []) as RawPath[];
      running.set(program.toLowerCase(), app ? pathText(app) : program);
      if (!app) return;
      running.set(foldPath(app), pathText(app));
      const id = (await readPropertyList(lookups, joinPath(contents, 'Info.plist')))?.CFBundleIdentifier;
      if (typeof id === 'string') running.set(id.toLowerCase(), pathText(app));
    }),
  );
  return (programs) => programs.map((name) => running.get(name.toLowerCase())).find(Boolean);
}
