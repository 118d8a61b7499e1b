// `npm test`. With `quick`, the checks that take seconds; with a step's name and its arguments, that step alone.
import { installMissing } from './dependencies.js';
import { exitWith } from './run.js';
import { steps } from './steps.js';

const [onlyStep, ...stepArgs] = process.argv.slice(2);
if (onlyStep && onlyStep !== 'quick' && !Object.hasOwn(steps, onlyStep))
  exitWith(new Error(`There is no step "${onlyStep}". The steps are ${Object.keys(steps).join(', ')}.`));

const results = [];

const runInTurn = async (...names) => {
  for (const name of names) {
    console.log(`\n== ${name}`);
    const startedAt = performance.now();
    const { passed, report } = await Promise.resolve(stepArgs)
      .then(steps[name])
      .then(
        (output) => ({ passed: true, report: output }),
        (error) => ({ passed: false, report: `${error.output ?? ''}${error.message}` }),
      );
    const seconds = Math.round((performance.now() - startedAt) / 1000);
    results.push({ name, passed, report, seconds });
  }
};

await installMissing().catch(exitWith);

if (onlyStep === 'quick') await Promise.all([runInTurn('catalogs', 'lint', 'format'), runInTurn('api')]);
else if (onlyStep) await runInTurn(onlyStep);
else {
  // Lint and the builds hold their output back, so they can fill the cores that the tests leave idle.
  await Promise.all([
    runInTurn('bundles', 'web', 'catalogs', 'lint', 'format'),
    runInTurn('server', 'simulation', 'app'),
  ]);
  await runInTurn('browser');
}

for (const { name, passed, report, seconds } of results) {
  console.log(`${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(8)} ${String(seconds).padStart(4)} s`);
  if (report) console.log(report.trimEnd().replace(/^/gm, '         '));
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
