import { moveCorner, rotateArea, WHOLE_IMAGE } from '../../../src/screens/DocumentCapture/cropArea';

test('a corner moves its two edges', () => {
  expect(moveCorner(WHOLE_IMAGE, 'bottomLeft', 0.25, -0.5)).toEqual({
    left: 0.25,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a corner stays inside the image', () => {
  expect(moveCorner(WHOLE_IMAGE, 'topRight', 0.5, -0.5)).toEqual(WHOLE_IMAGE);
});

test('a corner cannot cross the opposite one', () => {
  expect(moveCorner(WHOLE_IMAGE, 'topLeft', 2, 2)).toMatchObject({ left: 0.8, top: 0.8 });
});

test('a clockwise turn takes the top-left area to the top right', () => {
  expect(rotateArea({ left: 0, top: 0, right: 0.25, bottom: 0.5 })).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.25,
  });
});
