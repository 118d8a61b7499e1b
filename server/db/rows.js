const createRowMaker = (names) => {
  // V8 lays a parsed object out compactly, and copies it far faster than one that was built key by key.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null]))));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1)
      if (values[index] !== null) row[names[index]] = values[index];
    return row;
  };
};

const makers = new Map();

/**
 * A function that turns an array of these columns' values into a row. With the drivers' own row objects, a page of
 * history takes up to a third more CPU time.
 */
export const rowMakerFor = (columns) => {
  const names = columns.map(({ name }) => name);
  const key = names.join();
  if (!makers.has(key)) makers.set(key, createRowMaker(names));
  return makers.get(key);
};
