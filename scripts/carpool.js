#!/usr/bin/env -S node --max-semi-space-size=16 --heap-growing-percent=50
// The package's `carpool` command. Without the flags, V8 sizes its heap to the machine.
import { onNode24 } from './node24.js';

await onNode24(() => import('../backend/dist/cli/main.js'));
