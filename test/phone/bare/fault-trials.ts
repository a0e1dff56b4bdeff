// Tries every so many points of each kind of fault on a phone: VICTIM STRIDE. It prints the result as JSON.
import { groupBy } from '../../../src/model/basics';
import { allPoints, tryPoint } from '../../faults/trial';
import { PhoneWorld } from './phone-world';

async function main([victim, stride]) {
  const result = { reached: {}, failures: [] };
  const sample = [...groupBy(await allPoints(PhoneWorld), ({ kind }) => kind).values()].flatMap((points) =>
    points.filter((_, index) => index % stride === Math.floor(Math.min(stride, points.length) / 2)),
  );
  for (const point of sample) {
    const wasReached = await tryPoint(point, victim, PhoneWorld).catch(
      ({ message }) => void result.failures.push(message),
    );
    if (wasReached) result.reached[point.kind] = (result.reached[point.kind] ?? 0) + 1;
  }
  console.log(JSON.stringify(result));
}

void main(process.argv.slice(2));
