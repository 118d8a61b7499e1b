import { layOutBars } from './layout';

const HEIGHT = 104;
const spansOf = (amounts) => layOutBars(amounts, HEIGHT).bars.map(({ y, height }) => [y, y + height]);

test('gains rise and losses fall from one zero line, to one scale', () => {
  expect(spansOf([300, -100, null])).toEqual([
    [2, 77],
    [77, 102],
    [77, 77],
  ]);
});

test.each([[[0, 0]], [[null]], [[-5, -1, 0]], [[1, 999_999_999, -1]], [[1, -999_999_999]]])(
  'every bar of %j shows, and stays inside the chart',
  (amounts) => {
    spansOf(amounts).forEach(([top, bottom], index) => {
      expect(top).toBeGreaterThanOrEqual(0);
      expect(bottom).toBeLessThanOrEqual(HEIGHT);
      expect(bottom > top).toBe(amounts[index] !== null);
    });
  },
);
