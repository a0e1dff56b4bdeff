// Tries every so many fault points on a phone: VICTIM STRIDE. It prints the result as JSON.
import { allPoints, tryPoint } from '../../faults/trial';
import { PhoneWorld } from './phone-world';

async function main([victim, stride]) {
  const result = { reached: {}, failures: [] };
  for (const point of (await allPoints(PhoneWorld)).filter((_, index) => index % stride === 0)) {
    const wasReached = await tryPoint(point, victim, PhoneWorld).catch(
      ({ message }) => void result.failures.push(message),
    );
    if (wasReached) result.reached[point.kind] = (result.reached[point.kind] ?? 0) + 1;
  }
  console.log(JSON.stringify(result));
}

void main(process.argv.slice(2));
