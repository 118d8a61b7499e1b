const LARGEST_CENTS = 999_999_999;

export const someCents = (random) =>
  random.chance(0.02) ? LARGEST_CENTS - random.between(0, 99) : random.between(1, 200_000);

/** Cents as someone might type them: `{ text, value }`. */
export const asTyped = (random, value) => {
  if (value === null) return { text: '', value };
  const whole = Math.floor(value / 100);
  const fraction = String(value % 100).padStart(2, '0');
  const grouped = String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
  const forms = [`${whole}.${fraction}`, `${whole},${fraction}`, ` $${grouped}.${fraction}`];
  return { text: random.pick(fraction === '00' ? [...forms, `${whole}`, `${whole}.`] : forms), value };
};

export const UNREADABLE = ['12.3.4', '-5', '49.995', '10000000'].map((text) => ({ text, value: undefined }));
