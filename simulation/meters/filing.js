// Typing and submitting a shift's report, and holding all submitted ones against the model.
import { SHIFT_REPORT } from '../../app/src/features/drafts/logic/kinds.js';
import { fieldsToFix, figuresOf, submitBodyOf } from '../../app/src/features/drafts/logic/shiftForm.js';
import { METERS } from '../model/books.js';
import { beforeOn, drawerOf, faultInJumps } from '../model/meterRules.js';
import { firstDifference } from '../model/replyChecker.js';
import { openForm } from './author.js';

const pathOf = ({ date }) => `/days/${date}/shift-report`;

const asStored = ({ metersBefore, metersNow, ...reading }) => {
  if (metersBefore) for (const meter of METERS) reading[meter] = metersNow[meter] - metersBefore[meter];
  return { ...reading, metersBefore, metersNow };
};

export const createFiling = (store) => {
  const { journal, shifts, machines, settings } = store;

  const compare = (invariant, expected, actual, label) => {
    const difference = firstDifference(expected, actual, label);
    if (difference) journal.fail(invariant, difference);
  };

  const checkBefores = ({ businessDate, machines: listed }) => {
    for (const { id, lastReading } of listed) {
      for (const meter of METERS) {
        const cents = beforeOn(shifts, businessDate, id, meter);
        if (cents !== undefined)
          compare('before-follows', cents, lastReading?.meters[meter], `${meter} of ${id}`);
      }
    }
  };

  const open = async (shift) => {
    journal.note(`${shift.person.name}: opens ${shift.date}`);
    const live = shift.person.drafts.open(SHIFT_REPORT, shift.date);
    const report = await shift.person.api.get(pathOf(shift));
    await live.receive(report);
    if (settings.readsMeters) checkBefores(report);
    return { live, report, form: openForm(store, shift, live, report) };
  };

  /** Reads every submitted report again. Gives all their jumps, as text. */
  const checkAll = async () => {
    for (const shift of shifts) {
      shift.report = shift.submitted && (await shift.person.api.get(pathOf(shift)));
      if (!shift.report) continue;
      const label = `${shift.date}.${shift.person.name}`;
      compare('reading-stays', { readings: shift.submitted.form.readings }, shift.report, label);
      compare('drawer', drawerOf(shift), shift.report, label);
    }
    const [fault] = machines.map(({ id }) => faultInJumps(shifts, id)).filter(Boolean);
    if (fault) journal.fail(...fault);
    return shifts.flatMap(({ report }) => report?.jumps ?? []).map((jump) => JSON.stringify(jump));
  };

  const checkTold = async (known, { jumps }) => {
    const made = (await checkAll()).filter((jump) => !known.includes(jump));
    if (made.length > 0) journal.count('meters: jump told at review');
    compare('jump-told', made.sort(), jumps.map((jump) => JSON.stringify(jump)).sort(), 'jumps');
  };

  return {
    checkAll,

    type: async (shift) => {
      const { live, form } = await open(shift);
      await form.fillIn();
      shift.isTyped = true;
      if (store.random.chance(0.7)) await live.sync();
    },

    submit: async (shift) => {
      const { live, report, form } = await open(shift);
      await form.correct();
      const { draft } = live.getState();
      const [refused] = fieldsToFix(draft, form.sheet);
      if (refused) return journal.fail('true-total-accepted', `The form still objects to ${refused}`);

      const body = submitBodyOf(draft, form.sheet);
      // Reading every report twice over is slow, so only some submits are watched that closely.
      const known = store.random.chance(0.25) && (await checkAll());
      const review = known && (await shift.person.api.post(`${pathOf(shift)}/review`, body));
      const reply = await live
        .submit(body)
        .catch(({ code }) => journal.fail('true-total-accepted', `Submit got ${code}`));
      if (!reply) return undefined;
      compare('totals', figuresOf(draft, form.sheet, report.cashouts.completedCents), reply, 'submit');
      shift.submitted = {
        form: { ...body, readings: body.readings.map(asStored) },
        settings: { ...settings },
        cashoutCount: shift.cashouts.length,
      };
      shift.report = reply;
      return known && checkTold(known, review);
    },
  };
};
