// Here for the web build that these tests share. It opens no browser.
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join, posix } from 'node:path';
import { expect, test } from '@playwright/test';
import { rootDir } from '../scripts/paths.js';
import { runNpm } from '../scripts/run.js';

const IMPORTED = /(?:\bfrom |\bimport\(|\bnew URL\()'([^']+\.js(?:on)?|[#@\w][^' ]*)'/g;
const SERVED = /["'(](\/(?:assets\/|_expo\/|favicon|icon-|manifest\.|sw\.)[^"')]+)/g;

const read = (file) => readFileSync(join(rootDir, file), 'utf8');
const namesIn = (file, pattern) => [...read(file).matchAll(pattern)].map(([, name]) => name);

/** The file or the dependency that an import names. */
const targetOf = (name, importer) => {
  if (name.startsWith('.')) return posix.join(posix.dirname(importer), name);
  if (name.startsWith('#')) return name.slice(1).replace(/^core\/.*/, '$&.js');
  return /^(@[^/]+\/)?[^/]+/.exec(name)[0];
};

test('the package holds all that the server imports and the web app loads, and no tests', async () => {
  const listing = await runNpm(['pack', '--dry-run', '--json', '--ignore-scripts', '--silent'], {
    quiet: true,
  });
  const packed = JSON.parse(listing)[0].files.map(({ path }) => path);
  const { bin, dependencies } = JSON.parse(read('package.json'));
  const filesLike = (pattern) => packed.filter((file) => pattern.test(file));

  const needed = new Set([
    ...Object.values(bin),
    'app/dist/index.html',
    ...['core', 'server'].map((name) => `locales/es/${name}.po`),
    ...['service', 'caddy', 'env'].map((kind) => `server/deploy/store-staff.${kind}`),
    ...filesLike(/^(server|core)\/.*\.js$/).flatMap((file) =>
      namesIn(file, IMPORTED)
        .filter((name) => !isBuiltin(name))
        .map((name) => targetOf(name, file)),
    ),
    ...filesLike(/^app\/dist\/.*\.(js|css|html)$/).flatMap((file) =>
      namesIn(file, SERVED).map((url) => `app/dist${url}`),
    ),
  ]);
  // One of each kind, so that a pattern which stops matching cannot pass for a complete package.
  for (const kind of [
    /^core\/money/,
    /snapshotWorker/,
    /^nodemailer$/,
    /index-\w+\.js$/,
    /\.woff2$/,
    /sw\.js$/,
    /manifest\.json$/,
    /\.wasm$/,
  ])
    expect([...needed]).toContainEqual(expect.stringMatching(kind));

  expect([...needed].filter((name) => !packed.includes(name) && !(name in dependencies))).toEqual([]);
  expect(filesLike(/\.test\.js$|\/testing\//)).toEqual([]);
  expect(Object.keys(dependencies).filter((name) => /expo|react/.test(name))).toEqual([]);
});
