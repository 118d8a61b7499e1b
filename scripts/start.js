import { installMissing } from './dependencies.js';
import { exitWith } from './run.js';
import { buildWeb } from './webBuild.js';

await installMissing().catch(exitWith);
await buildWeb().catch(exitWith);

// The server runs in this process, so that Ctrl-C reaches it once and it can finish its requests.
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
