import { computeMovingAverage } from '../../src/domain/movingAverage';

test('averages each value with its neighbours, using fewer at both ends', () => {
  expect(computeMovingAverage([1, 5, 3, 4], 1)).toEqual([3, 3, 4, 3.5]);
});
