import path from 'node:path';
import { runDevHost } from './run-host';

await runDevHost(path.join(import.meta.dirname, 'screens'));
