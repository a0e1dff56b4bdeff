/** `npm run languages`: checks every catalog against the messages in the source, and changes no file. */
import { relative } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { catalogFaults } from './catalog-faults';

const faults: string[] = [];
for (const catalog of await getCatalogs(getConfig())) {
  const source = await catalog.collect();
  if (!source) throw new Error(`The messages for ${catalog.path} could not be read from the source.`);
  for (const language of catalog.locales) {
    const file = relative('.', catalog.getFilename(language));
    const found = catalogFaults(source, (await catalog.read(language)) ?? {}, language);
    faults.push(...found.map((fault) => `${file}: ${fault}`));
  }
  console.log(`${relative('.', catalog.localeDir)}: ${Object.keys(source).length} messages`);
}

if (faults.length > 0) {
  console.error([...faults, '', 'Run `npm run extract`, then translate: see docs/languages.md.'].join('\n'));
  process.exitCode = 1;
}
