import { exitWith } from './run.js';
import { buildWeb } from './webBuild.js';

await buildWeb({ precompress: process.argv.includes('--precompress') }).catch(exitWith);
