// A list's rows by their `edges`: where each starts, and then where the last one ends.

export const edgesOf = (heights) => {
  const edges = [0];
  heights.forEach((height, index) => edges.push(edges[index] + height));
  return edges;
};

/** The indexes of the rows that reach into the stretch between two distances from the list's top. */
export const rowsBetween = (edges, from, to) => {
  const indexes = [];
  for (let index = 0; index < edges.length - 1 && edges[index] < to; index++) {
    if (edges[index + 1] > from) indexes.push(index);
  }
  return indexes;
};

/** The list from top to bottom: `{ index }` for each of these rows, and `{ gap }` for the height of those between. */
export const partsOf = (edges, indexes) => {
  const count = edges.length - 1;
  const drawn = [...new Set(indexes)].filter((index) => index < count).sort((one, other) => one - other);
  return [...drawn, count].flatMap((index, place) => {
    const gap = edges[index] - (place === 0 ? 0 : edges[drawn[place - 1] + 1]);
    return [...(gap > 0 ? [{ gap }] : []), ...(index < count ? [{ index }] : [])];
  });
};
