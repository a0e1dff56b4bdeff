import { travel } from '../../faults/trial';
import { PhoneWorld } from './phone-world';

const [folder, point] = process.argv.slice(2);
void travel(new PhoneWorld(folder), JSON.parse(point));
