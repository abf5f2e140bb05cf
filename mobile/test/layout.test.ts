import { placesMoved } from '@/components/categories/drop-place';
import { layOutFigures } from '@/components/reports/figure-layout';

test.each([
  [0, 70, 0],
  [0, 160, 1],
  [0, 190, 2],
  [0, 9000, 3],
  [3, -100, -1],
  [3, -140, -2],
  [0, -50, 0],
])('among rows of unequal height, row %d dragged by %d moves %d places', (index, by, places) => {
  expect(placesMoved([60, 150, 60, 60], index, by)).toBe(places);
});

test('figures take columns where they fit, and else a grid with fewer to a line the longer they are', () => {
  const six = (length) => Array(6).fill(length);
  expect(layOutFigures(six(6), 1232, 1).widths).toHaveLength(6);
  expect(layOutFigures(six(6), 358, 1)).toEqual({ perLine: 3 });
  expect(layOutFigures(six(6), 358, 2)).toEqual({ perLine: 1 });
  expect(layOutFigures(six(16), 358, 1)).toEqual({ perLine: 1 });
});
