import { travel } from './trial';
import { World } from './world';

const [folder, point] = process.argv.slice(2);
void travel(new World(folder), JSON.parse(point));
