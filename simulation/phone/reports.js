// What a user does on the Shift Report and Store Report screens.
import { STORE_FIELDS } from '#core/formulas';
import { DEFAULT_SETTINGS } from '#core/settings';
import * as logic from '../../app/src/features/drafts/logic/draft.js';
import {
  fieldsOfMachine,
  NOTE,
  SHIFT_REPORT,
  STORE_REPORT,
} from '../../app/src/features/drafts/logic/kinds.js';
import * as shiftForm from '../../app/src/features/drafts/logic/shiftForm.js';
import { plusDays } from '../model/calendar.js';
import { asTyped, someCents, UNREADABLE } from './amounts.js';
import { openDrafts } from './drafts.js';
import { tapShiftTab } from './shiftTab.js';

// Tomorrow is what a phone proposes offline when its clock is wrong.
const DAYS_FROM_TODAY = [0, 0, 0, 0, 0, 0, 0, 0, -1, -1, -1, -1, -2, -7, 1];

export const openReports = (environment, phone, app) => {
  const { random, journal, typing, server } = environment;
  const drafts = openDrafts(environment, phone, app);
  const { storedDrafts, reportOf } = drafts;
  let live = null;
  let isSubmitting = false;
  let isMoving = false;

  const current = () => live.getState().draft;
  const isShift = () => live.kind === SHIFT_REPORT;
  const isEditable = () => live !== null && !logic.isClosed(current());
  const isRefused = () => live !== null && logic.refusalOf(current()) !== null;
  const sheet = () => ({
    machines: shiftForm.machinesOnForm(current(), drafts.cached(live)?.machines ?? server.machines),
    settings: DEFAULT_SETTINGS,
  });
  const stopsOf = (shown) =>
    shiftForm.fieldOrder(shown).filter((name) => shiftForm.isStop(current(), shown, name));
  const fields = () => (isShift() ? stopsOf(sheet()) : STORE_FIELDS);
  const unreadMachine = () =>
    shiftForm.entriesOf(current(), sheet()).find(({ isMissing }) => isMissing)?.machine;
  const valueIn = (name) => logic.shownField(current(), name).value;
  const gaps = () =>
    isShift()
      ? shiftForm.fieldsToFix(current(), sheet())
      : STORE_FIELDS.filter(
          (name) => valueIn(name) === undefined || (name === 'bankStartCents' && valueIn(name) === null),
        );

  const open = (kind, date) => {
    journal.note(`${phone.name}: opens ${date}/${kind.name}`);
    live = storedDrafts.open(kind, date);
    if (drafts.cached(live)) live.receive(drafts.cached(live));
    return drafts.refetch(live);
  };

  const openAny = () => {
    const isStore = phone.user.role === 'manager' && random.chance(0.65);
    const daysAgo = random.pick(DAYS_FROM_TODAY);
    return open(isStore ? STORE_REPORT : SHIFT_REPORT, plusDays(environment.today(), daysAgo));
  };

  const openDue = async () => {
    const before = live;
    const date = await tapShiftTab(environment, app, drafts, live && isShift() ? live.date : null);
    if (live === before) await open(SHIFT_REPORT, date);
  };

  const noteTyped = (target, name, entry) => {
    journal.note(`${phone.name}: types "${entry.text}" into ${target.date}/${target.kind.name} ${name}`);
    typing.saw(phone.name, reportOf(target), name, logic.shownField(target.getState().draft, name).value);
    return typing.typed(phone.name, reportOf(target), name, entry);
  };

  const type = async (entryByName) => {
    const target = live;
    const entries = Object.entries(entryByName);
    const confirmations = entries.map(([name, entry]) => noteTyped(target, name, entry));
    drafts.syncAfterPause();
    await target.edit(Object.fromEntries(entries.map(([name, { text }]) => [name, text])));
    if (!target.getState().saveFailed) confirmations.forEach((confirm) => confirm());
  };

  const correction = (name) => {
    if (name === NOTE) {
      const value = random.chance(0.2) ? null : `Note ${random.between(1, 9999)}`;
      return { text: value ?? '', value };
    }
    if (random.chance(0.06)) return random.pick(UNREADABLE);
    const lastSynced = logic.unsyncedOf(current()).find((field) => field.name === name)?.theirs;
    if (lastSynced !== undefined && random.chance(0.4)) return asTyped(random, lastSynced);
    return asTyped(random, random.chance(0.1) ? random.pick([null, 0]) : someCents(random));
  };

  const correctField = () => {
    const name = random.pickOften(fields());
    return type({ [name]: correction(name) });
  };

  const eraseAll = () => {
    const filled = fields().filter((name) => valueIn(name) !== null);
    return type(Object.fromEntries(filled.map((name) => [name, { text: '', value: null }])));
  };

  const markNoActivity = () => {
    const names = Object.values(fieldsOfMachine(unreadMachine().id).amounts);
    return type(Object.fromEntries(names.map((name) => [name, asTyped(random, 0)])));
  };

  const resolveConflict = () => {
    const { name, theirs } = random.pick(logic.conflictsOf(current()));
    const choice = random.pick(['mine', 'theirs']);
    journal.note(`${phone.name}: keeps ${choice} in ${name}`);
    typing.saw(phone.name, reportOf(live), name, theirs);
    if (choice === 'theirs') typing.givenUp(phone.name, reportOf(live), name);
    drafts.syncAfterPause();
    return live.resolve(name, choice);
  };

  const giveUpUnsynced = (source) => {
    for (const { name, theirs } of logic.unsyncedOf(source.getState().draft)) {
      typing.saw(phone.name, reportOf(source), name, theirs);
      typing.givenUp(phone.name, reportOf(source), name);
    }
  };

  const discard = () => {
    giveUpUnsynced(live);
    return live.discard();
  };

  // Each figure must end up stored under one of the two dates.
  const moveFigures = async () => {
    const source = live;
    const target = storedDrafts.open(SHIFT_REPORT, plusDays(environment.today(), -random.between(0, 2)));
    if (target === source) return;
    const figures = logic.unsyncedOf(current()).filter(({ value }) => value !== null);
    for (const { name, value } of figures) typing.saw(phone.name, reportOf(target), name, value);
    giveUpUnsynced(source);
    drafts.syncAfterPause();
    isMoving = true;
    const moving = source.moveTo(target.date);
    // They show there at once, in place of anything typed earlier, even if they then fail to be stored.
    for (const figure of figures.filter(
      ({ name, text }) => target.getState().draft.fields[name]?.text === text,
    ))
      typing.typed(phone.name, reportOf(target), figure.name, figure);
    await moving;
    isMoving = false;
    const leftBehind = logic.unsyncedOf(source.getState().draft).map(({ name }) => name);
    for (const figure of figures.filter(({ name }) => !leftBehind.includes(name)))
      typing.typed(phone.name, reportOf(target), figure.name, figure)();
    await open(SHIFT_REPORT, target.date);
  };

  const submit = async () => {
    isSubmitting = true;
    await live.submit().finally(() => (isSubmitting = false));
    journal.count('screen: report submitted');
  };

  /** Once the faults have stopped, every draft has been sent or says why not, and a synced one is the server's. */
  const checkAtRest = async (entry) => {
    const { kind, date, draft } = entry;
    if (logic.syncStateOf(draft) === 'waiting')
      journal.fail('comes-to-rest', `${date}/${kind.name} on ${phone.name} is still waiting to sync`);
    const target = storedDrafts.open(kind, date);
    await drafts.refetch(target);
    const refreshed = target.getState().draft;
    if (logic.isSynced(refreshed))
      typing.checkSynced(phone.name, logic.valuesOf(refreshed), reportOf(entry).values);
  };

  const isReady = () => storedDrafts.store.getState().isReady;
  const hasGaps = () => isEditable() && gaps().length > 0;

  return {
    catchUp: storedDrafts.syncAll,
    isMoving: () => isMoving,
    noteKill: drafts.noteKill,
    checkAtRest: () => drafts.entries().forEach((entry) => environment.watch(checkAtRest(entry))),

    /** The store report that the user is looking at, if any. */
    storeReport: () => (live && !isShift() ? drafts.cached(live) : undefined),

    actions: [
      { name: 'open a report', weight: 6, when: () => isReady() && isEditable(), run: openAny },
      { name: 'open a report', weight: 14, when: () => isReady() && !isEditable(), run: openAny },
      { name: 'tap the Shift tab', weight: 2, when: isReady, run: openDue },
      { name: 'erase every field', weight: 0.7, when: isEditable, run: eraseAll },
      { name: 'refresh the report', weight: 2, when: () => live !== null, run: () => drafts.refetch(live) },
      {
        name: 'fill in a field',
        weight: 40,
        when: hasGaps,
        run: () => type({ [gaps()[0]]: asTyped(random, someCents(random)) }),
      },
      { name: 'change a field', weight: 25, when: isEditable, run: correctField },
      {
        name: 'tap No activity',
        weight: 12,
        when: () => isEditable() && isShift() && Boolean(unreadMachine()),
        run: markNoActivity,
      },
      {
        name: 'settle a conflict',
        weight: 40,
        when: () => live !== null && logic.conflictsOf(current()).length > 0,
        run: resolveConflict,
      },
      { name: 'Save draft', weight: 3, when: isEditable, run: () => live.saveNow() },
      { name: 'Submit', weight: 16, when: () => !isSubmitting && isEditable() && !hasGaps(), run: submit },
      { name: 'discard refused figures', weight: 6, when: isRefused, run: discard },
      {
        name: 'move refused figures to another date',
        weight: 25,
        when: () => isRefused() && isEditable() && isShift(),
        run: moveFigures,
      },
    ],
  };
};
