// `npm run simulate`. See docs/simulation.md.
import { InvalidArgumentError, program } from 'commander';
import { describeCounts, describeFailure, formatCount } from './describe.js';
import { operationsIn } from './journal.js';
import { runPlantedBugs } from './planted/run.js';
import { simulate } from './simulate.js';

const positive = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1, in digits only.');
  return Number(text);
};

const { operations, seed, episode, workers, events, planted } = program
  .name('npm run simulate --')
  .option(
    '--operations <count>',
    'how many actions and requests to run: 100000, or at most 500000 for a planted bug',
    positive,
  )
  .option('--seed <number>', 'the same seed gives the same run', positive, 1)
  .option('--episode <number>', 'the episode to start with', positive, 1)
  .option('--workers <count>', 'how many processes run episodes', positive, 2)
  .option('--events <count>', 'how many events to print before a failure', positive, 40)
  .option('--planted [name]', 'plant each known bug, or that one, and fail unless it is caught')
  .parse()
  .opts();

const runPlain = async () => {
  const startedAt = performance.now();
  const seconds = () => Math.round((performance.now() - startedAt) / 1000);
  let finished = 0;
  const onEpisode = (total) => {
    if (++finished % 20 === 0) console.error(`${finished} of ${total} episodes, ${seconds()} s`);
  };
  const { counts, digest, failure } = await simulate({
    seed,
    operations: operations ?? 100_000,
    firstEpisode: episode,
    workers,
    onEpisode,
  });
  if (failure) console.log(describeFailure(failure, events));
  else {
    console.log(describeCounts(counts));
    console.log(
      `\nPassed: ${formatCount(operationsIn(counts))} operations, seed ${seed}, ${seconds()} s, digest ${digest}`,
    );
  }
  return !failure;
};

const hasPassed = planted
  ? await runPlantedBugs({ seed, operations, workers, onlyName: planted === true ? null : planted })
  : await runPlain();
process.exitCode = hasPassed ? 0 : 1;
