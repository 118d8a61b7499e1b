// For tests that run other programs beside the server.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/** Resolves once a child process has printed a match, and rejects with its output if it ends first. */
export const untilPrinted = (child, pattern) =>
  new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => pattern.test((output += text)) && resolve(output));
    child.on('error', reject).on('close', () => reject(new Error(`${child.spawnfile} ended:\n${output}`)));
  });

/** The first truthy answer of `ask`. The test's own timeout bounds the wait. */
export const eventually = async (t, ask) => {
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(50, null, { signal: t.signal });
  }
};
