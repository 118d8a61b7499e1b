// The rules of both reports, reopening and locking, in the form that cashoutRules.js describes.
import { centsOf, isWritten, METERS, refusal, shiftSums, statusOf, storeSums } from './books.js';
import { plusDays } from './calendar.js';

const SHIFT_FIGURES = ['startCents', 'bonusCents', 'extraCents'];
const STORE_FIGURES = ['bankStartCents', 'laborCents', 'bonusCents', 'foodSupplyCents'];

const each = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
const metersOf = ({ id }) => METERS.map((meter) => `${id}/${meter}`);
const isFilled = (values) => (name) => (values[name] ?? null) !== null;

const valuesIn = ({ version, phoneTime, readings = [], ...figures }) => {
  for (const { machineId, ...meters } of readings)
    for (const meter of Object.keys(meters)) figures[`${machineId}/${meter}`] = meters[meter];
  return figures;
};

const touch = (day, report) => {
  report.edits += 1;
  day.changes += 1;
};

const write = (day, report, values, request) => {
  for (const [name, value] of Object.entries(values)) {
    const replaced = report.values[name] ?? null;
    if (value === replaced) continue;
    report.values[name] = value;
    const isBlankSubmitted = request.method === 'POST' && replaced === null;
    (report.history[name] ??= []).push({ value, request: isBlankSubmitted ? null : request });
    request.overwrites.push({ report, name, replaced, value });
  }
  touch(day, report);
};

const isStale = (report, { version }) => report.versions.get(version)?.edits !== report.edits;

// What a lock's version stands for. The edits of a shift report that is blank again are no part of it.
const stateOf = ({ changes, shifts }) => {
  const shiftEdits = [...shifts.values()].reduce((total, { edits }) => total + edits, 0);
  const written = [...shifts].filter(([, shift]) => isWritten(shift)).map(([id, { edits }]) => [id, edits]);
  return JSON.stringify([changes - shiftEdits, written]);
};

const noteVersion = (day, report, version) => {
  if (!version || report.versions.has(version)) return;
  const { edits, values } = report;
  report.versions.set(version, { edits, values: { ...values }, dayState: stateOf(day) });
};

const shared = (day, report, { reply }, figures, staffId) => {
  noteVersion(day, report, reply.version);
  return {
    ...each(figures, (name) => report.values[name] ?? null),
    businessDate: day.date,
    status: statusOf(day, report),
    cashouts: {
      completedCents: centsOf(day, 'completed', staffId),
      pendingCents: centsOf(day, 'pending_approval', staffId),
      rejectedCents: centsOf(day, 'rejected', staffId),
    },
  };
};

export const readShift = (books, request, date) => {
  const { userId, today } = request;
  const day = books.day(date);
  const shift = books.shift(date, userId);
  const isTooOld = date < plusDays(today, -7) && shift.edits === 0 && !day.isLocked;
  if (date > today || isTooOld) return refusal('invalid');
  return {
    ...shared(day, shift, request, [...SHIFT_FIGURES, 'note'], userId),
    ...shiftSums(day, userId),
    readings: books.machines
      .filter((machine) => metersOf(machine).some(isFilled(shift.values)))
      .map(({ id }) => ({ machineId: id, ...each(METERS, (name) => shift.values[`${id}/${name}`] ?? null) })),
  };
};

export const readStoreReport = (books, request, date) => {
  if (date > request.today) return refusal('invalid');
  const day = books.day(date);
  for (const { staffId, version } of request.reply.shifts ?? [])
    noteVersion(day, books.shift(date, staffId), version);
  return { ...shared(day, day.storeReport, request, STORE_FIGURES), ...storeSums(day) };
};

/** A write is refused for its date, else by `change`, else it answers as a read does. */
const writing = (read, change) => (books, request, date) => {
  const day = books.day(date);
  if (day.isLocked) return refusal('day_locked');
  // A request that was on its way while the store was closed for days looks like a jump of the server's clock.
  const hoursSince = (instantMs) => (request.nowMs - instantMs) / 3_600_000;
  const hoursUnderWay = hoursSince(Date.parse(request.body.phoneTime));
  if (hoursUnderWay > 1 && hoursSince(books.clocksAgreedAtMs) > 48) return refusal('clock_wrong');
  // With no reply to learn a version from.
  const code =
    read(books, { ...request, reply: {} }, date).code ??
    change({ books, day, request, shift: books.shift(date, request.userId) });
  if (code) return refusal(code);
  if (hoursUnderWay <= 1) books.clocksAgreedAtMs = request.nowMs;
  return read(books, request, date);
};

const saveDraft = (day, report, request) => {
  if (report.isSubmitted) return 'already_submitted';
  if (isStale(report, request.body)) return 'stale_version';
  return write(day, report, valuesIn(request.body), request);
};

const submit = (day, report, request, form, isComplete) => {
  if (report.isSubmitted) {
    const isSame = (name) => name === 'note' || form[name] === (report.values[name] ?? null);
    return Object.keys(form).every(isSame) ? null : 'already_submitted';
  }
  if (isStale(report, request.body)) return 'stale_version';
  if (!isComplete) return 'missing_readings';
  report.isSubmitted = true;
  return write(day, report, form, request);
};

export const saveShift = writing(readShift, ({ day, shift, request }) => saveDraft(day, shift, request));

export const saveStoreReport = writing(readStoreReport, ({ day, request }) =>
  saveDraft(day, day.storeReport, request),
);

export const submitShift = writing(readShift, ({ books: { machines }, day, shift, request }) => {
  const sent = valuesIn(request.body);
  const form = { ...sent, ...each(SHIFT_FIGURES, (name) => sent[name] ?? 0) };
  for (const machine of machines) {
    const names = metersOf(machine);
    const stays =
      !machine.active && !names.some((name) => name in sent) && names.every(isFilled(shift.values));
    for (const name of names) form[name] = (stays ? shift.values : sent)[name] ?? null;
  }
  const isRead = (machine) => {
    const filled = metersOf(machine).filter(isFilled(form)).length;
    return filled === METERS.length || (filled === 0 && !machine.active);
  };
  return submit(day, shift, request, form, machines.every(isRead));
});

export const submitStoreReport = writing(readStoreReport, ({ day, request }) => {
  const form = each(STORE_FIGURES, (name) => request.body[name] ?? 0);
  return submit(day, day.storeReport, request, form, true);
});

export const reopen = writing(readStoreReport, ({ books, day, request: { body } }) => {
  const chosen = body.staffIds.map((id) => ({
    report: books.shift(day.date, id),
    version: body.shiftVersions[id],
  }));
  if (chosen.some(({ report }) => !isWritten(report))) return 'not_found';
  if (body.storeReport) chosen.push({ report: day.storeReport, version: body.version });
  if (chosen.some(({ report, version }) => report.isSubmitted && isStale(report, { version })))
    return 'stale_version';
  for (const { report } of chosen) {
    if (report.isSubmitted) touch(day, report);
    report.isSubmitted = false;
  }
  return null;
});

export const lock = writing(readStoreReport, ({ books, day, request: { body } }) => {
  if (!day.storeReport.isSubmitted) return 'not_submitted';
  if (day.cashouts.some(({ status }) => status === 'pending_approval')) return 'pending_cashouts';
  if (day.storeReport.versions.get(body.version).dayState !== stateOf(day)) return 'stale_version';
  const payers = day.cashouts.filter(({ status }) => status === 'completed').map(({ staffId }) => staffId);
  const isOwing =
    payers.some((staffId) => !books.shift(day.date, staffId).isSubmitted) ||
    [...day.shifts.values()].some((shift) => isWritten(shift) && !shift.isSubmitted);
  if (isOwing && !body.reason) return 'shifts_missing';
  day.isLocked = true;
  return null;
});

export const switchMachine = ({ machines }, { body: { active } }, id) =>
  Object.assign(
    machines.find((machine) => machine.id === id),
    { active },
  );
