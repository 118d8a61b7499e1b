// What a report's readings look like beside the store's others.
import { isReadingComplete } from '#core/formulas';
import { selectMeterJumps, selectUnusualReadings } from '../machines/readings/history.js';
import { selectDatedReadings, selectReadings } from '../machines/readings/queries.js';
import { machinesOfShift } from './machines.js';
import { readingsToSubmit, refuseUnknownMachines } from './readings.js';

const presentJump = ({ reading: { machineId, businessDate, staffId, staffName }, figure, cents }) => ({
  machineId,
  figure,
  cents,
  businessDate,
  staffId,
  staffName,
});

const presentUnusual = ({ reading, ...rest }) => ({ machineId: reading.machineId, ...rest });

/** The jumps at a submitted report's own Befores. */
export const jumpsOfShift = async (scope, { id, businessDate: date, submittedAt }, saved) => {
  if (!submittedAt || !saved.some(({ metersBefore }) => metersBefore)) return [];
  const jumps = await selectMeterJumps(scope, await selectDatedReadings(scope, date, date), date);
  return jumps.filter(({ reading }) => reading.shiftReportId === id).map(presentJump);
};

/** Changes nothing. The jumps include those that the readings would give to another report. */
export const reviewReadings = async (scope, shift, sent) => {
  const { businessDate: date, staffId, staffName } = shift;
  const saved = await selectReadings(scope, shift);
  const machines = await machinesOfShift(scope, shift, saved, sent);
  refuseUnknownMachines(machines, sent);
  const own = readingsToSubmit(machines, saved, sent)
    .filter(isReadingComplete)
    .map((reading) => ({ ...reading, businessDate: date, staffId, staffName }));

  const others = (await selectDatedReadings(scope, date, scope.today)).filter(
    ({ shiftReportId }) => shiftReportId !== shift.id,
  );
  const ofDate = [...others.filter(({ businessDate }) => businessDate === date), ...own];
  const later = others.filter(({ businessDate }) => businessDate > date);

  const jumpsIn = async (readings) => (await selectMeterJumps(scope, readings, date)).map(presentJump);
  const known = new Set((await jumpsIn(others)).map((jump) => JSON.stringify(jump)));
  return {
    jumps: (await jumpsIn([...ofDate, ...later])).filter((jump) => !known.has(JSON.stringify(jump))),
    unusualReadings: (await selectUnusualReadings(scope, ofDate, date))
      .filter(({ reading }) => reading.staffId === staffId)
      .map(presentUnusual),
  };
};
