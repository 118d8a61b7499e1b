import { buildWeb } from './webBuild.js';

await buildWeb({ precompress: process.argv.includes('--precompress') });
