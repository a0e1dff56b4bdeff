import fc from 'fast-check';
import { expect, it } from 'vitest';
import { expand } from '../../src/engine/classify/glob';
import { Patterns } from '../../src/engine/classify/patterns';
import { TOP, Tree } from '../../src/engine/tree/tree';

const textOf = (letters) => fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 6 });
const regExpOf = (glob, flags) =>
  new RegExp(
    `^${glob.replace(/\./g, '\\.').replace(/\?/g, '.').replace(/\*/g, '.*').replace(/#/g, '\\d')}$`,
    flags,
  );

it('expands nested and empty choices', () => {
  expect(expand('{,/x}/a{b,c{d,e}}')).toEqual(['/ab', '/acd', '/ace', '/x/ab', '/x/acd', '/x/ace']);
});

it('matches as a regular expression would, with and without an index', () => {
  const globs = fc.uniqueArray(textOf('abA.1*?#'), { maxLength: 40, size: 'max' });
  const names = fc.array(textOf('abAB.!1'), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(globs, names, fc.boolean(), (globs, names, ignoresCase) => {
      const patterns = new Patterns();
      for (const glob of globs) patterns.add(glob, glob, ignoresCase);
      const tree = new Tree();
      for (const name of ['', ...names]) tree.addName(TOP, Buffer.from(name));
      const matches = [];
      patterns.matchRows(tree, 1, tree.count, ({ value }, row) => matches.push(`${value} ${tree.name(row)}`));

      const expected = globs
        .filter((glob) => glob !== '..')
        .flatMap((glob) =>
          names
            .filter((name) => regExpOf(glob, ignoresCase ? 'i' : '').test(name))
            .map((name) => `${glob} ${name}`),
        );
      expect(matches.sort()).toEqual(expected.sort());
    }),
    { numRuns: 300 },
  );
});
