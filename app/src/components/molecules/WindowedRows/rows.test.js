import fc from 'fast-check';
import { edgesOf, partsOf, rowsBetween } from './rows';

test('a row counts as soon as any of it is in the stretch', () => {
  const edges = edgesOf([10, 20, 30, 40]);
  expect(rowsBetween(edges, -50, 10)).toEqual([0]);
  expect(rowsBetween(edges, 10, 31)).toEqual([1, 2]);
  expect(rowsBetween(edges, 100, 200)).toEqual([]);
});

test('whichever rows are drawn, each lies where it would among all of them', () => {
  const heightLists = fc.array(fc.integer({ min: 1, max: 300 }), { maxLength: 30 });
  const property = fc.property(heightLists, fc.array(fc.nat(35)), (heights, indexes) => {
    const edges = edgesOf(heights);
    const topOf = new Map();
    let top = 0;
    for (const { index, gap } of partsOf(edges, indexes)) {
      if (!gap) topOf.set(index, top);
      top += gap ?? heights[index];
    }
    const existing = indexes.filter((index) => index < heights.length);
    expect(topOf).toEqual(new Map(existing.map((index) => [index, edges[index]])));
    expect(top).toBe(edges.at(-1));
  });
  fc.assert(property, { seed: 21 });
});
