// The system pickers think in the phone's timezone. At noon no clock change can tip a date into its neighbour.
export const atLocalNoon = (date) => {
  if (!date) return undefined;
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const localDateOf = (moment) =>
  new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate())).toISOString().slice(0, 10);
