import fs from 'node:fs';
import { delimiter, join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { rawPath } from '../../src/model/path';
import { hasNetwork } from '../../src/platform/desktop/device/device';
import { fileSecrets } from '../../src/platform/desktop/device/file-secrets';
import { linux, volumesIn } from '../../src/platform/desktop/device/linux';
import { macos } from '../../src/platform/desktop/device/macos';
import { scratch } from '../support/app';

const ODD_FOLDER = '/Users/demo/"it\'s" $(here)\nübrigens ';

/** Puts shell scripts in place of the system's programs, on a machine with a display. */
function install(programs) {
  const folder = scratch();
  for (const [name, script] of Object.entries(programs))
    fs.writeFileSync(join(folder, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  const variables = {
    PATH: folder + delimiter + process.env.PATH,
    DISPLAY: 'none',
    SSH_CONNECTION: '',
    MSC_HEADLESS: '',
  };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
}

describe('a Mac', () => {
  it('hands a name to its picker, and takes it back, as plain text', async () => {
    install({ osascript: 'printf "%s/\\n" "$3"' });
    expect(await (await macos(scratch())).pickFolder(rawPath(ODD_FOLDER))).toBe(`${ODD_FOLDER}/`);
  });

  it('knows a cancelled picker in any language, and tells it from a failed one', async () => {
    install({ osascript: 'echo "0:13: execution error: Von Benutzer:in abgebrochen. (-128)" >&2; exit 1' });
    const mac = await macos(scratch());
    expect(await mac.pickFolder()).toBeUndefined();
    install({ osascript: 'echo "0:13: execution error: No user interaction allowed. (-1713)" >&2; exit 1' });
    await expect(mac.pickFolder()).rejects.toThrow('-1713');
  });

  it('names the outermost app above the host as the one that needs Full Disk Access', async () => {
    const editor = '/Applications/Visual Studio Code.app/Contents';
    const table = [
      '    1     0 /sbin/launchd',
      `900001     1 ${editor}/MacOS/Electron`,
      `900002 900001 ${editor}/Frameworks/Code Helper.app/Contents/MacOS/Code Helper`,
      '900003 900002 -zsh',
      '900004     1 /Applications/Safari.app/Contents/MacOS/Safari',
      `${process.pid} 900003 node`,
    ];
    install({ ps: `echo "${table.join('\n')}"` });
    expect((await macos(scratch())).fullDiskAccess.appName).toBe('Visual Studio Code');
  });

  it('has Full Disk Access when any protected folder opens, though another probe fails', async () => {
    const home = scratch({ 'Library/Mail/': null, 'Library/Safari/': null });
    fs.chmodSync(join(home, 'Library/Mail'), 0);
    expect(await (await macos(home)).fullDiskAccess.isGranted()).toBe(true);
  });
});

describe('Linux', () => {
  it('picks with zenity, where there is a display', async () => {
    install({ zenity: 'printf "%s\\n" "${3#--filename=}"' });
    expect(await linux(ODD_FOLDER).pickFolder()).toBe(`${ODD_FOLDER}/`);
    install({ zenity: 'exit 1' });
    expect(await linux(ODD_FOLDER).pickFolder()).toBeUndefined();
    vi.stubEnv('MSC_HEADLESS', '1');
    expect(linux(ODD_FOLDER).pickFolder).toBeUndefined();
  });

  it("suggests the disks that are not the system's", () => {
    const mounts = [
      '/dev/nvme0n1p2 / ext4 rw 0 0',
      'proc /proc proc rw 0 0',
      '/dev/nvme0n1p1 /boot/efi vfat rw 0 0',
      '/dev/loop3 /snap/core22/1380 squashfs ro 0 0',
      '/dev/sda1 /various ext4 rw 0 0',
      '/dev/sdb1 /run/media/demo/My\\040Photos exfat rw 0 0',
    ];
    expect(volumesIn(mounts.join('\n'))).toEqual(['/various', '/run/media/demo/My Photos']);
  });
});

it('is offline with only loopback and self-assigned addresses', () => {
  const idle = {
    lo0: [{ address: '127.0.0.1', internal: true }],
    en0: [{ address: '169.254.3.4' }, { address: 'fe80::1' }],
  };
  expect(hasNetwork(idle)).toBe(false);
  expect(hasNetwork({ ...idle, en1: [{ address: '192.0.2.7' }] })).toBe(true);
});

describe('secrets', () => {
  it('last until they are deleted', async () => {
    const data = scratch();
    const secrets = fileSecrets(data);
    await Promise.all([secrets.set('kept', 'ü'), secrets.set('dropped', '2'), secrets.delete('dropped')]);
    expect(await Promise.all(['kept', 'dropped'].map(fileSecrets(data).get))).toEqual(['ü', undefined]);
  });

  it.each(['{"version":1,"secr', '{"version":2,"secrets":{}}'])(
    'are not overwritten when the file reads %s',
    (text) => {
      expect(() => fileSecrets(scratch({ 'secrets.json': text }))).toThrow(
        'is damaged, or from a newer version',
      );
    },
  );
});
