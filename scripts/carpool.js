#!/usr/bin/env node
// The package's `carpool` command.
import { onNode24 } from './node24.js';

await onNode24(() => import('../backend/dist/cli/main.js'));
