import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';

const EPISODE_OPERATIONS = 5000;

// Waiting for the disk at each commit would take most of the time, and no power cut is simulated.
const DATA_ROOT = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

const sha256 = (text) => createHash('sha256').update(text).digest();

const startWorker = async (bugName) => {
  // The app's files are ES modules in a package that, for Expo's sake, does not say so.
  const execArgv = ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', '--max-semi-space-size=64'];
  const child = fork(new URL('./worker.js', import.meta.url), bugName ? [bugName] : [], { execArgv });
  const nextMessage = () =>
    new Promise((resolve, reject) => {
      const onExit = (code, signal) => reject(new Error(`A simulation worker ended with ${signal ?? code}`));
      child.once('exit', onExit).once('message', (message) => {
        child.off('exit', onExit);
        resolve(message);
      });
    });
  await nextMessage();
  return {
    run: (episode) => {
      child.send(episode);
      return nextMessage();
    },
    stop: () => child.connected && child.disconnect(),
  };
};

/**
 * Runs `operations` operations as episodes numbered from `firstEpisode`, and stops at the first failure.
 * Gives `{ counts, digest, failure }`, which for a run that passes do not depend on the number of `workers`.
 */
export const simulate = async ({
  seed,
  operations,
  firstEpisode = 1,
  workers = 1,
  bugName,
  parts,
  onEpisode,
}) => {
  const episodeCount = Math.ceil(operations / EPISODE_OPERATIONS);
  const results = [];
  let started = 0;

  const keepWorking = async () => {
    const worker = await startWorker(bugName);
    try {
      while (started < episodeCount && !results.some(({ failure }) => failure)) {
        const index = started++;
        const episode = firstEpisode + index;
        const size = Math.min(EPISODE_OPERATIONS, operations - index * EPISODE_OPERATIONS);
        const episodeSeed = sha256(`${seed}/${episode}`).readInt32BE();
        const result = await worker
          .run({ seed: episodeSeed, operations: size, dataRoot: DATA_ROOT, parts })
          .catch((error) => {
            throw new Error(`${error.message}, in episode ${episode} of seed ${seed}`);
          });
        if (result.failure) Object.assign(result.failure, { seed, episode, operations: size });
        results[index] = result;
        onEpisode?.(episodeCount);
      }
    } finally {
      worker.stop();
    }
  };
  await Promise.all(Array.from({ length: Math.min(workers, episodeCount) }, keepWorking));

  const counts = {};
  for (const [name, count] of results.flatMap((result) => Object.entries(result.counts)))
    counts[name] = (counts[name] ?? 0) + count;
  return {
    counts,
    digest: sha256(results.map(({ digest }) => digest).join()).toString('hex', 0, 8),
    failure: results.find(({ failure }) => failure)?.failure ?? null,
  };
};
