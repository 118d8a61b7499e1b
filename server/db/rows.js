/**
 * A function that turns an array of these columns' values into a row. With better-sqlite3's own row objects, a page
 * of history takes a third more CPU time.
 */
export const rowMakerFor = (columns) => {
  const names = columns.map(({ name }) => name);
  // V8 lays a parsed object out compactly, and copies it twice as fast as one that was built key by key.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null]))));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
};
