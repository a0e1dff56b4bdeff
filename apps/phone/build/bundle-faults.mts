import { isBuiltin } from 'node:module';
import HERMES_GAPS from './hermes-gaps.json';

export interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const NOT_FOR_PHONES = /(^|\/)(dev|test|bench|platform\/desktop|server(?!\/client\/))\//;
const COMMENT = /\/\*[\s\S]*?\*\/|(?<![:\\])\/\/.*/g;
const IMPORT = /(?:\bfrom|\bimport|\brequire)\s*\(?['"]([^'"]+)['"]/g;
const PACKAGE = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** What libraries mention without needing it on a phone. Read the library's code before adding to this. */
const HARMLESS: Record<string, string[] | undefined> = {
  // In functions that the app never calls.
  valibot: ['newer Intl services'],
  '@formatjs/intl-locale': ['newer Intl services'],
  '@formatjs/intl-pluralrules': ['newer Intl services'],
  '@shopify/react-native-skia': ['Buffer'],
  '@noble/hashes': ['Web Crypto'],
  // Behind a test for it. RxDB is handed a hash function.
  '@scure/base': ['well-formed strings'],
  rxdb: ['FinalizationRegistry', 'Web Crypto'],
  // The npm package of that name, or a copy of it, which is plain JavaScript.
  'csv-stringify': ['Buffer'],
  'react-native-tcp-socket': ['buffer', 'Buffer'],
  '@dr.pogodin/react-native-fs': ['buffer', 'Buffer'],
  buffer: ['Buffer'],
};

/** What the modules of a production bundle must not hold, in words. */
export function bundleFaults({ sources, sourcesContent }: SourceMap): string[] {
  return sources.flatMap((source, index) => {
    const library = PACKAGE.exec(source)?.[1];
    if (!library && NOT_FOR_PHONES.test(source)) return [`${source} does not belong in the phone app`];
    const code = (sourcesContent[index] ?? '').replace(COMMENT, '');
    const builtIns = [...code.matchAll(IMPORT)].map(([, name]) => name).filter(isBuiltin);
    const gaps = Object.entries(HERMES_GAPS).flatMap(([gap, use]) => (RegExp(use).test(code) ? [gap] : []));
    return [...builtIns, ...gaps]
      .filter((need) => !HARMLESS[library ?? '']?.includes(need))
      .map((need) => `${source} uses ${need}, which a phone lacks`);
  });
}
