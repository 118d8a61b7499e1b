import { readFileSync } from 'node:fs';
import { formatCount } from '../describe.js';
import { operationsIn } from '../journal.js';
import { simulate } from '../simulate.js';
import { BUGS } from './bugs.js';
import { applyEdit, urlOf } from './hooks.js';
import { METER_BUGS } from './meterBugs.js';

// Far more than any bug needs, so that no seed is unlucky. A caught bug ends its run, so this costs nothing.
const MOST_OPERATIONS = 500_000;

const refuseOutdated = (name) => {
  if (!Object.hasOwn(BUGS, name)) throw new Error(`No bug is named ${name}: ${Object.keys(BUGS).join(', ')}`);
  try {
    for (const edit of BUGS[name]) applyEdit(readFileSync(urlOf(edit[0]), 'utf8'), edit);
  } catch (error) {
    throw new Error(`The planted bug ${name} no longer applies. ${error.message}`);
  }
};

/** Runs each bug until an invariant fails, for at most `operations`. True if every one was caught. */
export const runPlantedBugs = async ({ seed, operations = MOST_OPERATIONS, workers, onlyName }) => {
  const names = onlyName ? [onlyName] : Object.keys(BUGS);
  names.forEach(refuseOutdated);
  const waiting = [...names];
  let caughtCount = 0;

  const runRemaining = async () => {
    for (let bugName; (bugName = waiting.shift());) {
      const parts = [Object.hasOwn(METER_BUGS, bugName) ? 'meters' : 'phones'];
      const { failure, counts } = await simulate({ seed, operations, bugName, parts });
      // A crash would show that the edit is broken, not that the checks see the bug.
      const isCaught = failure !== null && failure.invariant !== 'no-crash';
      if (isCaught) caughtCount += 1;
      const after = formatCount(operationsIn(counts)).padStart(7);
      console.log(`${bugName.padEnd(36)} ${(isCaught ? failure.invariant : 'MISSED').padEnd(22)} ${after}`);
      if (failure && (onlyName || !isCaught)) console.log(failure.detail);
    }
  };
  console.log(`${'Planted bug'.padEnd(36)} ${'Caught by'.padEnd(19)} Operations`);
  await Promise.all(Array.from({ length: workers }, runRemaining));
  console.log(`\nCaught ${caughtCount} of ${names.length}, seed ${seed}`);
  return caughtCount === names.length;
};
