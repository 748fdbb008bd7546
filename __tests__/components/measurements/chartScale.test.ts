import { listAxisTicks } from '../../../src/components/measurements/chartScale';

test.each([
  [[0.92, 2.1], 0.1, [0.5, 1, 1.5, 2, 2.5]],
  [[78, 145], 1, [50, 100, 150]],
  [[68], 1, [67, 68]],
  [[0], 1, [0, 1]],
])('the ticks around %j', (values, minStep, expectedTicks) => {
  expect(listAxisTicks(values, minStep)).toEqual(expectedTicks);
});
