import { expect, it, onTestFinished, vi } from 'vitest';
import { scanDisk } from './disk';

const DEVICE = 'Library/Developer/CoreSimulator/Devices/0A1B2C3D-0000-4000-8000-000000000001';

it.each([
  ['cut off', '<?xml version="1.0"?><plist><dict><key>state</key><integer>1'],
  ['badly nested', '<plist><dict><key>state</dict></key></plist>'],
  ['sloppy', '<plist version=1.0><dict><key>name</key><string>&nothing;</string></dict></plist>'],
])('offers nothing and prints nothing for a property list that is %s', async (_, text) => {
  const printers = ['error', 'warn', 'log'].map((method) => vi.spyOn(console, method));
  onTestFinished(() => vi.restoreAllMocks());
  expect((await scanDisk({ [`${DEVICE}/device.plist`]: text })).offered).toEqual([]);
  for (const printer of printers) expect(printer).not.toHaveBeenCalled();
  expect(console.error).toBe(printers[0]);
});
