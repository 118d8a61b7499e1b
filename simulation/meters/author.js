// Someone who fills in a shift's report through the app's real draft and form logic, with the odd typo.
import { fieldsOfMachine, splitField, YES } from '../../app/src/features/drafts/logic/kinds.js';
import { entriesOf, fieldsToFix, machinesOnForm } from '../../app/src/features/drafts/logic/shiftForm.js';
import { asTyped } from '../phone/amounts.js';

const DRAWER = ['toSafeCents', 'countedCents'];
const TRUTH_OF_PART = { metersBefore: 'before', metersNow: 'now' };

const typoIn = (random, cents) =>
  random.pick([cents * 10, Math.floor(cents / 10), cents + 9000, Math.max(0, cents - 9000)]);

/** `live` is the draft, and `report` what the server last said of it. */
export const openForm = ({ random, journal }, shift, live, report) => {
  const draft = () => live.getState().draft;
  const sheet = { machines: machinesOnForm(draft(), report.machines), settings: report.settings };
  const entries = () => entriesOf(draft(), sheet);
  const entryOf = (id) => entries().find(({ machine }) => machine.id === id);

  const type = (name, cents) => {
    journal.note(`types ${cents} into ${name}`);
    return live.edit({ [name]: asTyped(random, cents).text });
  };

  const copy = async (names, typoOdds = 0) => {
    for (const name of names) {
      const { machineId, meters, figure } = splitField(name);
      const cents = shift.meters[machineId][TRUTH_OF_PART[meters] ?? 'amounts'][figure];
      const isTypo = random.chance(typoOdds);
      if (isTypo) journal.count('meters: typo');
      await type(name, isTypo ? typoIn(random, cents) : cents);
    }
  };

  const readMachine = async (id) => {
    const names = fieldsOfMachine(id);
    const { isReset, amounts } = shift.meters[id];
    if (random.chance(0.3)) await live.edit(Object.fromEntries(names.all.map((name) => [name, ''])));
    if (isReset && entryOf(id).kind === 'meters') await live.edit({ [names.resetReason]: 'New board' });
    const { kind, isUntouched } = entryOf(id);
    journal.count(`meters: read as ${kind}`);
    if (kind === 'meters' && isUntouched && amounts.in1Cents === 0)
      return live.edit({ [names.noActivity]: YES });
    await copy(entryOf(id).stops, 0.02);
    return kind === 'meters' && random.chance(0.4) && copy(Object.values(names.metersBefore), 0.02);
  };

  return {
    sheet,

    fillIn: async () => {
      for (const name of ['startCents', 'bonusCents', 'extraCents', ...DRAWER])
        await type(name, random.between(0, 90_000));
      for (const { id } of sheet.machines) await readMachine(id);
    },

    /** Answers whatever the form objects to with the truth: first in Now, then in Before. */
    correct: async () => {
      if (fieldsToFix(draft(), sheet).includes('countedCents'))
        for (const name of DRAWER) await type(name, 0);
      await copy(entries().flatMap(({ blank }) => blank));
      const goneBack = () => entries().flatMap((entry) => entry.goneBack);
      if (goneBack().length > 0) journal.count('meters: Now below Before');
      await copy(goneBack());
      await copy(goneBack().map((name) => name.replace('metersNow', 'metersBefore')));
    },
  };
};
