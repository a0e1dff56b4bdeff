import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { sampleHomePlace } from '../../dev/sample-home/place';
import { groupBy } from '../../src/model/basics';
import { openApp } from '../support/app';
import { bytesOnDisk, makeScratch, MB, removeScratch } from '../support/folder';

let data, home;

beforeAll(async () => {
  data = makeScratch();
  vi.stubEnv('TMPDIR', data);
  home = await sampleHomePlace(data).grant();
  vi.unstubAllEnvs();
  return () => removeScratch(data);
});

describe('the sample home', () => {
  it('is remembered by the install that chose it', () => {
    expect(sampleHomePlace(data).path).toBe(home);
  });

  it('has equal content only in the files that are meant as duplicates', () => {
    const names = fs
      .readdirSync(home, { recursive: true })
      .filter((name) => fs.statSync(join(home, name)).size >= MB);
    const groups = groupBy(names.sort(), (name) =>
      createHash('sha1')
        .update(fs.readFileSync(join(home, name)))
        .digest('hex'),
    );
    expect([...groups.values()].filter((group) => group.length > 1)).toEqual([
      ['Documents/Handbook.pdf', 'Downloads/Handbook (1).pdf', 'Downloads/Handbook.pdf'],
      ['Downloads/Conference talk.mp4', 'Movies/Conference talk.mp4'],
      ...[1, 2, 3, 4].map((at) => [`Downloads/Lisboa/IMG_204${at}.jpg`, `Pictures/Lisboa/IMG_204${at}.jpg`]),
    ]);
  });

  it('has something to clean at each risk, for developers and for everyone', async () => {
    const app = await openApp();
    expect(await app.scan(home)).toMatchObject({ status: 'completed', totalBytes: bytesOnDisk(home) });
    const { categories } = await app.api.findings.reclaimable();
    const complete = categories.filter(
      ({ low, medium, heldBack }) => low.count && medium.count && heldBack.count,
    );
    expect(complete.map(({ category }) => category)).toEqual(expect.arrayContaining(['dev', 'cache']));
    expect(app.inventory().categorySums.large).toBeGreaterThan(0);
  });
});
