#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Option, program } from 'commander';
import { domainName, origin, port } from './commands/arguments.js';
import { explainFailure } from './commands/failure.js';

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

// Everything this program writes holds customer details or secrets.
process.umask(0o077);

// `NAME=` in a settings file means "not set".
for (const [name, value] of Object.entries(process.env)) if (value === '') delete process.env[name];

const setting = (flags, help, variable) => new Option(flags, help).env(variable);

const publicUrl = () =>
  setting('--public-url <url>', 'the address that staff use, for links', 'PUBLIC_URL').argParser(origin);

const store = () => new Option('--store <name or id>', 'which store, where there are several');

// Each command's code loads only when it runs, which keeps `--help` and the small commands quick.
const action =
  (file, name) =>
  async (...input) =>
    (await import(`./commands/${file}.js`))[name](...input.slice(0, -1));

const command = (usage, help, file, name) =>
  program
    .command(usage)
    .description(help)
    .addOption(setting('--data <dir>', 'the data folder (default: ./data)', 'DATA_DIR'))
    .action(action(file, name));

program.name('store-staff').description(description).version(version);

command('serve', 'serve the API and the web app', 'serve', 'serve')
  .addOption(new Option('--host <address>', 'the address to listen on').default('127.0.0.1'))
  .addOption(setting('--port <number>', 'the port to listen on', 'PORT').argParser(port).default(8080))
  .addOption(setting('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain', 'TLS_CERT'))
  .addOption(setting('--tls-key <file>', "the certificate's PEM key", 'TLS_KEY'))
  .addOption(
    setting('--trust-proxy <addresses>', 'IPs or ranges of the HTTPS proxy, with commas', 'TRUST_PROXY'),
  )
  .addOption(publicUrl())
  .option('--web <dir>', 'a build of the web app to serve instead of the packaged one')
  .option('--demo', 'open a demo store, in a folder of its own (default: ./demo-data)');

program
  .command('install')
  .description('run the server as a service, with HTTPS from Caddy')
  .argument('<domain>', 'the name that points at this machine', domainName)
  .option('--port <number>', 'the local port between Caddy and the server', port, 8080)
  .action(action('install', 'install'));

command('backup <file>', 'write a consistent copy, even while the server runs', 'data', 'backup').option(
  '--force',
  'replace the file if it exists',
);

command('restore <file>', 'load a backup, ending all sessions and invitations', 'data', 'restore')
  .option('--force', 'replace the data that is there')
  .option('--nothing-paid-since', 'keep the issued vouchers that are not known to be spent')
  .addOption(publicUrl());

command('check', 'recompute every total and voucher link, and name any mismatch', 'data', 'check');

command('reset-password <email>', 'print a password-reset link', 'people', 'resetPassword').addOption(
  publicUrl(),
);

command('invite <email>', 'print an invitation for a new manager', 'people', 'invite')
  .addOption(store())
  .addOption(publicUrl());

command('promote <email>', "make one of a store's staff its active manager", 'people', 'promote').addOption(
  store(),
);

await program.parseAsync().catch((error) => {
  console.error(`store-staff: ${explainFailure(error)}`);
  process.exitCode = 1;
});
