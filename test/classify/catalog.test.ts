import { posix } from 'node:path';
import { build } from 'plist';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { expand } from '../../src/engine/classify/glob';
import { isProjectPath } from '../../src/engine/classify/rulebook';
import { CleanupProfile, Consequence, ProfileKind } from '../../src/model/cleanup-profile';
import { PROFILES } from '../../src/rules/catalog';
import { Rule } from '../../src/rules/rule';
import { TOOL_PROFILES } from '../../src/rules/tool-profiles';
import { VARIABLES } from '../../src/rules/variables';
import { HOME, scanDisk } from './disk';

/** What the examples need in files whose content matters, from the item. */
const CONTENTS = {
  'simulator-devices': { 'device.plist': build({ name: 'iPhone 15', state: 1 }) },
  'vscode-workspace-storage': { 'workspace.json': `{"folder":"file://${HOME}/old%20project"}` },
  'expo-state': { '../package.json': '{"dependencies":{"expo":"57"}}' },
  'js-dist': {
    '../package.json': '{"scripts":{"build":"tsc"}}',
    '../.gitignore': 'dist/',
    '../.git/HEAD': '',
  },
  'tagged-cache': { 'CACHEDIR.TAG': 'Signature: 8a477f597d28d172789f06886806bc55\n' },
};

const sample = (pattern) => expand(pattern)[0].replace(/[*?]/g, 'a').replace(/#/g, '1');
const fileOf = (profile, item) =>
  profile.takes === 'files' ? item : `${item}/${sample(profile.only ?? 'content')}`;

function markersOf(profile, item) {
  const pattern = expand(profile.paths[0])
    .sort((a, b) => b.length - a.length)
    .find((path) => item.endsWith(`/${path}`));
  const folder = pattern ? item.slice(0, -pattern.length - 1) : posix.dirname(item);
  return Object.fromEntries([
    ...(profile.beside ?? [])
      .map((marker) => [`${folder}/${sample(marker)}`, ''])
      .filter(([path]) => path !== item),
    ...(profile.inside ?? []).map((marker) => [`${item}/${sample(marker)}`, '']),
    ...Object.entries(CONTENTS[profile.id] ?? {}).map(([name, text]) => [posix.join(item, name), text]),
  ]);
}

describe('the catalog', () => {
  it('is valid, and gives each profile an id of its own', () => {
    for (const profile of PROFILES) {
      const derived = ['ecosystem', 'category', 'rank', 'pathPatterns', 'risk', 'requiredTier'];
      const rule = Object.fromEntries(Object.entries(profile).filter(([key]) => !derived.includes(key)));
      expect(v.safeParse(Rule, rule).issues, profile.id).toBeUndefined();
      expect(v.safeParse(CleanupProfile, profile).issues, profile.id).toBeUndefined();
      expect(new Set(profile.paths.map(isProjectPath)).size, profile.id).toBe(1);
    }
    expect(new Set(PROFILES.map(({ id }) => id)).size).toBe(PROFILES.length);
  });

  it('uses every kind, consequence and variable that is declared, and no other', () => {
    const variables = PROFILES.flatMap(({ paths }) =>
      paths.flatMap((path) => /^\$(\w+)/.exec(path)?.[1] ?? []),
    );
    expect(new Set(variables)).toEqual(
      new Set(Object.keys(VARIABLES).filter((name) => !VARIABLES[name].standsFor)),
    );
    const described = [...PROFILES, ...Object.values(TOOL_PROFILES)];
    expect(new Set(described.map(({ kind }) => kind))).toEqual(new Set(ProfileKind.options));
    expect(new Set(described.map(({ consequence }) => consequence))).toEqual(new Set(Consequence.options));
  });

  it('takes all of a moved store only if nothing else is in its folder', () => {
    const wholesale = PROFILES.filter(({ inside }) => !inside).flatMap(({ paths }) =>
      paths.flatMap((path) => /^\$(\w+)(\/\*)?$/.exec(path)?.[1] ?? []),
    );
    expect(wholesale.filter((name) => !VARIABLES[name].only)).toEqual([]);
  });
});

describe.each(PROFILES)('$id', (profile) => {
  const [item, neighbour] = profile.example;
  const options = { platform: profile.platform ?? 'linux', locations: ['/'] };
  const files = { [fileOf(profile, item)]: profile.minBytes ?? 'x', [fileOf(profile, neighbour)]: 'x' };
  const markers = markersOf(profile, item);

  it('matches its example, and no profile takes the neighbour', async () => {
    const disk = await scanDisk({ ...files, ...markers }, options);
    expect(disk.finding(item)).toMatchObject({ node: disk.node(item), about: { profileId: profile.id } });
    expect(disk.risk(item).risk).toBe(profile.risk);
    if (!profile.report) expect(disk.refusal(item)).toBeUndefined();
    expect(disk.finding(fileOf(profile, neighbour))).toBeUndefined();
  });

  if (Object.keys(markers).length > 0) {
    it('does not match by name alone', async () => {
      expect((await scanDisk(files, options)).finding(item)?.about.profileId).not.toBe(profile.id);
    });
  }

  for (const pattern of profile.paths.filter((path) => path.startsWith('$'))) {
    const [, variable] = /^\$(\w+)/.exec(pattern);
    it(`follows ${variable}`, async () => {
      const moved = sample(pattern).replace(`$${variable}`, 'stores/tool');
      const paths = {
        [`stores/tool/${sample(VARIABLES[variable].has)}`]: 'x',
        ...(moved === 'stores/tool' ? {} : { [fileOf(profile, moved)]: 'x' }),
        ...markersOf(profile, moved),
      };
      const leaves = Object.entries(paths).filter(
        ([path]) => !Object.keys(paths).some((other) => other.startsWith(`${path}/`)),
      );
      const disk = await scanDisk(Object.fromEntries(leaves), {
        variables: { [variable]: `${HOME}/stores/tool/` },
      });
      expect(disk.finding(moved)?.about.profileId).toBe(profile.id);
    });
  }
});
