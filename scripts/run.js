// The entry of every npm script that sets itself up: `node scripts/run.js <task>`.
import { onNode24 } from './node24.js';

// npm passes SIGTERM to its shell, which ends without passing it on.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 250).unref();

await onNode24(() => import('./tasks.ts'));
