import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import which from 'which';
import { pathsInUse } from '../../src/engine/removal/in-use';
import { rawPath } from '../../src/model/path';
import { nodeRemovalPorts } from '../../src/platform/desktop/removal';
import { openPathsByLsof } from '../../src/platform/desktop/removal/mac-programs';
import { namesSnapshots, nodeRemovability } from '../../src/platform/desktop/removal/node-removability';
import { scratch } from '../support/app';
import { holdOpen } from './fixtures';

const lsof = which.sync('lsof', { nothrow: true });
const ODD_NAME = 'busy/caf é\n\\x41\t\x01.db';

describe('open files', () => {
  async function expectToFind(programs) {
    const folder = scratch({ [ODD_NAME]: 1, 'idle/a': 1 });
    await holdOpen(join(folder, ODD_NAME));
    const ours = fs.openSync(join(folder, 'idle/a'));
    const users = await pathsInUse(programs);
    fs.closeSync(ours);
    const userOf = (name) => users.get(rawPath(join(folder, name)));
    expect([ODD_NAME, 'busy', 'idle'].map(userOf)).toEqual(['sleep', 'sleep', undefined]);
  }

  test('are found under any name, except those of the app itself', () =>
    expectToFind(nodeRemovalPorts(scratch()).programs));

  test.runIf(lsof)('are found by lsof too, as on a Mac', () =>
    expectToFind({ openPaths: () => openPathsByLsof(lsof, (pid) => pid === process.pid) }),
  );

  test("are found by a Mac's lsof, which leaves a backslash as it is", async () => {
    const listing = ['p1', 'csleep', String.raw`n/caf\xc3\xa9\n\x41`, String.raw`n/C:\new`].join('\n');
    const script = join(scratch({ lsof: `#!/bin/sh\ncat <<'END'\n${listing}\nEND\n` }), 'lsof');
    fs.chmodSync(script, 0o755);
    const paths = (await openPathsByLsof(script, () => false)).map(({ path }) => path);
    expect(paths).toEqual(expect.arrayContaining([rawPath('/café\n\\x41'), '/C:\\new']));
  });
});

test('running programs are listed by name', async () => {
  await holdOpen(join(scratch({ a: 1 }), 'a'));
  expect((await nodeRemovalPorts(scratch()).programs.running()).map(({ program }) => program)).toContain(
    'sleep',
  );
});

describe('in a sticky folder', () => {
  const stranger = nodeRemovability(12345);

  test('only the owner may remove an item, or a folder that holds one', async () => {
    const folder = scratch({ 'item/shared/a': 1 });
    const [item, shared, file] = ['item', 'item/shared', 'item/shared/a'].map((name) =>
      rawPath(join(folder, name)),
    );
    expect(await stranger.obstacle(item, [item, shared])).toBeUndefined();
    fs.chmodSync(shared, 0o1777);
    expect(await nodeRemovability().obstacle(file, [])).toBeUndefined();
    expect(await stranger.obstacle(file, [])).toBe('other_owner');
    expect(await stranger.obstacle(item, [item, shared])).toBe('other_owner');
  });
});

test('Time Machine snapshots are told in any language, and those of a system update are not counted', () => {
  expect(namesSnapshots('Schnappschüsse für /:\ncom.apple.TimeMachine.2026-08-26-091500.local\n')).toBe(true);
  expect(namesSnapshots('Snapshots for disk /:\ncom.apple.os.update-1A2B\n')).toBe(false);
});
