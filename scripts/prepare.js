// npm runs this after every install, and again when it packs the project for `npm pack` or a git URL.
// Only a package needs the web app built in, and only then does npm say what is being packed.
import { installMissing } from './dependencies.js';
import { exitWith } from './run.js';
import { buildWeb } from './webBuild.js';

if (process.env.npm_package_resolved) {
  // An install would inherit it, and come back here.
  delete process.env.npm_package_resolved;
  await installMissing().catch(exitWith);
  await buildWeb().catch(exitWith);
}
