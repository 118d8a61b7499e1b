import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ENGLISH } from '#core/language';
import { refusal, REFUSALS } from './refusals.js';

const READER = fileURLToPath(new URL('./readerProcess.js', import.meta.url));
// The last takes about 15 MB off the longest workbook, which keeps its import under 350 MB.
const HEAP_LIMITS = ['--max-old-space-size=128', '--max-semi-space-size=4', '--heap-growing-percent=20'];
const OPTIONS = { timeout: 30_000, maxBuffer: Infinity };
// How Node ends on Windows when its heap is full. Elsewhere that is a signal, as the timeout is.
const ABORTED = 134;

/**
 * `readList` in a process of its own, since a few kilobytes of workbook can describe billions of cells. A thread
 * would leave up to 150 MB in the server afterwards.
 */
export const readInChildProcess = async (bytes, language = ENGLISH) => {
  const reading = promisify(execFile)(process.execPath, [...HEAP_LIMITS, READER, language], OPTIONS);
  // A reader that ends early says why by how it ends.
  reading.child.stdin.on('error', () => {}).end(bytes);
  const { stdout } = await reading.catch((error) => {
    throw error.signal || error.code === ABORTED ? refusal(REFUSALS.tooMuch) : error;
  });
  const { refused, ...list } = JSON.parse(stdout);
  if (refused) throw refusal(() => refused);
  return list;
};
