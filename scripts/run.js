import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { rootDir } from './paths.js';

/**
 * Runs a program to its end and rejects unless it succeeds. With `quiet`, its output is held back and
 * becomes the error's `output`, so that steps running side by side do not interleave.
 */
export const run = async (program, args, { cwd = rootDir, env, quiet = false } = {}) => {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const chunks = [];
  child.stdout?.on('data', (chunk) => chunks.push(chunk));
  child.stderr?.on('data', (chunk) => chunks.push(chunk));
  const [exitCode, signal] = await once(child, 'close');
  const output = Buffer.concat(chunks).toString();
  if (exitCode === 0) return output;
  const command = [program, ...args].map((part) => path.basename(part)).join(' ');
  throw Object.assign(new Error(`${command} ended with ${signal ?? `exit code ${exitCode}`}`), { output });
};

/** Runs the command of an installed package, such as `expo` or `eslint`, on this same Node. */
export const runTool = (packageName, args, options) => {
  const require = createRequire(import.meta.url);
  const manifestPath = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifestPath);
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return run(process.execPath, [path.join(path.dirname(manifestPath), script), ...args], options);
};

export const runNpm = (args, options) => {
  // npm names its own script here, which also runs where `npm` is a .cmd file.
  const npmScript = process.env.npm_execpath;
  return npmScript ? run(process.execPath, [npmScript, ...args], options) : run('npm', args, options);
};

/** The program that failed has said why, so a stack trace would only bury that. */
export const exitWith = (error) => {
  console.error(error.message);
  process.exit(1);
};
