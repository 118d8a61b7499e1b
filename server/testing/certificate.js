import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Options for a test that calls `makeCertificate`. */
export const needsOpenssl = {
  skip: Boolean(spawnSync('openssl', ['version']).error) && 'openssl is not installed',
};

/** The same, for one that also needs 127.0.0.2 and up. */
export const needsOpensslAndLinux = process.platform === 'linux' ? needsOpenssl : { skip: 'Linux only' };

/** A self-signed certificate for a loopback address, as bytes and as files in `folder`. */
export const makeCertificateIn = (folder, address = '127.0.0.1') => {
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => join(folder, name));
  const recipe = `req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:${address}`;
  execFileSync('openssl', [...recipe.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'pipe' });
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
};

/** The same, in a folder that lasts as long as test `t`. */
export const makeCertificate = (t, address) => {
  const folder = mkdtempSync(join(tmpdir(), 'store-staff-tls-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return makeCertificateIn(folder, address);
};
