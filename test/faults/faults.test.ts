import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundleForNode } from '../../apps/desktop/node-bundle.cjs';
import { FAULTS } from './saboteur';
import { allPoints, tryPoint } from './trial';

const victim = await bundleForNode('test/faults/victim.ts', 'dist/faults/victim.cjs');
const points = await allPoints();

// A seeded sample of what `npm run test:faults` tries in full.
test.each(Object.keys(FAULTS))('the five promises hold with %s', async (kind) => {
  const sample = fc.sample(fc.noBias(fc.constantFrom(...points.filter((point) => point.kind === kind))), 3);
  const wasReached = [];
  for (const point of sample) wasReached.push(await tryPoint(point, victim));
  expect(wasReached).toContain(true);
});
