const makers = new Map();

/**
 * A function that turns an array of these columns' values into a row. Both drivers' own row objects cost more to
 * make than a query does to run, and an object literal is three times quicker. The names come from our SQL,
 * never from input.
 */
export const rowMakerFor = (columns) => {
  const key = columns.map(({ name }) => name).join('\0');
  if (!makers.has(key)) {
    const fields = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
    makers.set(key, new Function('values', `return { ${fields} }`));
  }
  return makers.get(key);
};
