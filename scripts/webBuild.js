import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { fingerprint, isStamped } from './fingerprint.js';
import { appDir, webDir } from './paths.js';
import { runTool } from './run.js';

const COMPRESSIBLE = /\.(js|css|html|wasm)$/;
// Brotli's top level takes ten times as long as this one, for a tenth less.
const BROTLI_LEVEL = 9;

const SOURCES = [
  'app',
  'core',
  'locales',
  'package-lock.json',
  'scripts/catalogs/forApp.js',
  'scripts/serviceWorker.js',
  'scripts/webFonts.js',
];

const sourceFingerprint = () => {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const envFiles = fs.readdirSync(appDir).filter((name) => name.startsWith('.env'));
  const targets = [...SOURCES, ...envFiles.map((name) => `app/${name}`)];
  return fingerprint(targets, JSON.stringify(settings.sort()));
};

const compress = async (file) => {
  const bytes = fs.readFileSync(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_LEVEL },
    }),
    promisify(zlib.gzip)(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }),
  ]);
  fs.writeFileSync(`${file}.gz`, gzip);
  fs.writeFileSync(`${file}.br`, brotli);
};

/** Builds the web app into app/dist, unless the build there was made from the same sources. */
export const buildWeb = async ({ quiet = false } = {}) => {
  const stampFile = path.join(webDir, '.fingerprint');
  const sources = sourceFingerprint();
  if (isStamped(stampFile, sources)) return;
  if (!quiet) console.log('Building the web app. The first build takes a minute or two.');
  const [{ writeServiceWorker }] = await Promise.all([
    // Imported late: `npm start` loads this file before it has installed anything.
    import('./serviceWorker.js'),
    runTool('expo', ['export', '--platform', 'web', '--output-dir', webDir], { cwd: appDir, quiet }),
  ]);
  await writeServiceWorker(webDir);
  const files = fs.readdirSync(webDir, { recursive: true }).map((name) => path.join(webDir, name));
  await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(compress));
  fs.writeFileSync(stampFile, sources);
};
