// Dates by arithmetic on known UTC offsets, so that the product's use of Intl is checked and not repeated.
const HOUR_MS = 3_600_000;
const QUARTER_HOUR_MS = HOUR_MS / 4;
export const DAY_MS = 24 * HOUR_MS;

const clockChange = (timezone, at, hoursBefore, hoursAfter) => ({
  timezone,
  changeMs: Date.parse(at),
  hoursBefore,
  hoursAfter,
});

/** Santiago changes its clocks at midnight, and Lord Howe Island by half an hour. */
export const CLOCK_CHANGES = [
  clockChange('America/New_York', '2027-03-14T07:00Z', -5, -4),
  clockChange('America/New_York', '2027-11-07T06:00Z', -4, -5),
  clockChange('Europe/London', '2027-03-28T01:00Z', 0, 1),
  clockChange('Europe/London', '2027-10-31T01:00Z', 1, 0),
  clockChange('America/Santiago', '2027-04-04T03:00Z', -3, -4),
  clockChange('America/Santiago', '2027-09-05T04:00Z', -4, -3),
  clockChange('Australia/Lord_Howe', '2027-10-02T15:30Z', 10.5, 11),
];

const utcDateAt = (ms) => new Date(ms).toISOString().slice(0, 10);

// As far apart as timezones lie, and one that is off by three quarters of an hour.
const STEADY_HOURS = { 'Pacific/Pago_Pago': -11, 'Asia/Kathmandu': 5.75, 'Pacific/Kiritimati': 14 };

export const STEADY_TIMEZONES = Object.keys(STEADY_HOURS);

const hoursAheadAt = (timezone, ms) => {
  const distance = ({ changeMs }) => Math.abs(changeMs - ms);
  const [nearest] = CLOCK_CHANGES.filter((change) => change.timezone === timezone).sort(
    (a, b) => distance(a) - distance(b),
  );
  return STEADY_HOURS[timezone] ?? (ms < nearest.changeMs ? nearest.hoursBefore : nearest.hoursAfter);
};

export const dateAt = ({ timezone, dayEndsAtHour }, ms) =>
  utcDateAt(ms + (hoursAheadAt(timezone, ms) - dayEndsAtHour) * HOUR_MS);

export const todayAt = ({ settings, heldDate }, ms) => {
  const date = dateAt(settings, ms);
  return heldDate && heldDate > date ? heldDate : date;
};

export const plusDays = (date, days) => utcDateAt(Date.parse(date) + days * DAY_MS);

export const nextDayEndMs = (books, nowMs) => {
  const today = todayAt(books, nowMs);
  let ms = nowMs - (nowMs % QUARTER_HOUR_MS);
  while (todayAt(books, ms) === today) ms += QUARTER_HOUR_MS;
  return ms;
};
