import { exitWith } from './run.js';
import { buildWeb } from './webBuild.js';

await buildWeb().catch(exitWith);
