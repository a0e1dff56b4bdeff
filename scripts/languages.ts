/** `npm run languages`: checks every catalog against the messages in the source, and changes no file. */
import { relative } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { group } from 'd3-array';
import { catalogFaults } from './catalog-faults';

const faults: { fault: string; language: string }[] = [];
for (const catalog of await getCatalogs(getConfig())) {
  const source = await catalog.collect();
  if (!source) throw new Error(`The messages for ${catalog.path} could not be read from the source.`);
  for (const language of catalog.locales) {
    const found = catalogFaults(source, (await catalog.read(language)) ?? {}, language);
    faults.push(...found.map((fault) => ({ fault, language })));
  }
  console.log(`${relative('.', catalog.localeDir)}: ${Object.keys(source).length} messages`);
}

for (const [fault, places] of group(faults, ({ fault }) => fault)) {
  console.error(`${fault} (${places.map(({ language }) => language).join(', ')})`);
}
if (faults.length > 0) {
  console.error('Run `npm run extract`, then translate: see docs/languages.md.');
  process.exitCode = 1;
}
