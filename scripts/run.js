// The entry of every npm script that sets itself up: `node scripts/run.js <task>`.
import { onNode24 } from './node24.js';

await onNode24(() => import('./tasks.ts'));
