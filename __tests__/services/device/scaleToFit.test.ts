import { scaleToFit } from '../../../src/services/device/scaleToFit';

it.each([
  [4032, 3024, 1024, 768],
  [3024, 4032, 768, 1024],
  [800, 600, 800, 600],
  [9000, 2, 1024, 1],
])('scales %i × %i to %i × %i for maxSidePx 1024', (width, height, scaledWidth, scaledHeight) => {
  expect(scaleToFit({ width, height }, 1024)).toEqual({ width: scaledWidth, height: scaledHeight });
});
