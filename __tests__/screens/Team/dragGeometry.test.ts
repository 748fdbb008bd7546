import { getColumnIndex, getScrollSpeed } from '../../../src/screens/Team/dragGeometry';

test.each([
  [-30, 0],
  [19, 0],
  [20, 1],
  [319, 6],
])('x = %d is in column %d of a row that has scrolled sideways', (x, expectedIndex) => {
  expect(getColumnIndex({ x: -30, y: 0, width: 350, height: 50 }, { x, y: 0 }, 7)).toBe(
    expectedIndex,
  );
});

test.each([
  [10, -1],
  [300, 0],
  [590, 1],
])('a pointer at %d of 600 scrolls in direction %d', (position, expectedSign) => {
  expect(Math.sign(getScrollSpeed(position, 600, 64))).toBe(expectedSign);
});
