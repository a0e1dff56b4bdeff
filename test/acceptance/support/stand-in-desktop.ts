import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What each prints. osascript is asked for the available space, and xdg-open hands over to Xfce's exo-open. */
const PROGRAMS = { open: '', qlmanage: '', osascript: 2 ** 46, 'exo-open': '' };

/** Gives a host's `variables` for a desktop whose programs only note their `calls`, word by word. */
export function standInDesktop(app) {
  const folder = app.path('../programs');
  const log = join(folder, 'log');
  mkdirSync(folder);
  writeFileSync(log, '');
  for (const [name, output] of Object.entries(PROGRAMS)) {
    const note = `[ "$1" = --help ] || printf '%s\\n' "$(printf '%s\\t' ${name} "$@")" >> '${log}'`;
    writeFileSync(join(folder, name), `#!/bin/sh\n${note}\necho ${output}\n`, { mode: 0o755 });
  }
  return {
    folder,
    variables: {
      PROGRAMS: folder,
      PATH: `${folder}:${process.env.PATH}`,
      MSC_HEADLESS: '',
      WAYLAND_DISPLAY: join(folder, 'display'),
      XDG_CURRENT_DESKTOP: 'XFCE',
    },
    calls: () =>
      readFileSync(log, 'utf8')
        .split('\t\n')
        .slice(0, -1)
        .map((call) => call.split('\t')),
  };
}
