import { expect, test } from 'vitest';
import { bundleFaults } from '../../apps/phone/build/bundle-faults.mts';

const faultsOf = (source, code = '') => bundleFaults({ sources: [source], sourcesContent: [code] });

test.each([
  ['/dev/stand-ins/local-services.ts', '', 'does not belong'],
  ['/src/platform/desktop/database.ts', '', 'does not belong'],
  ['/server/keys.ts', '', 'does not belong'],
  ['/src/engine/a.ts', "import { join } from 'node:path';", 'node:path'],
  ['/node_modules/some-library/index.js', 'try { require("fs") } catch {}', 'fs'],
  ['/src/ui/a.tsx', 'items.toSorted(bySize)', 'toSorted'],
  ['/node_modules/some-library/index.js', 'new Intl.ListFormat()', 'Intl'],
])('a phone bundle with %s holding %j is refused', (source, code, fault) => {
  expect(faultsOf(source, code)).toEqual([expect.stringContaining(fault)]);
});

test("the server's client and a mention in a comment are fine", () => {
  expect(faultsOf('/server/client/connection.ts', '// Not items.toSorted(): Hermes lacks it.')).toEqual([]);
});
