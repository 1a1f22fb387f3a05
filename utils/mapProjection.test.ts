import { projectPoint, unprojectPixel } from './mapProjection';

test('projects onto a world of 512 points at zoom 0', () => {
  expect(projectPoint({ lat: 85.0511288, lon: 180 }, 0)).toEqual({ x: 512, y: expect.closeTo(0) });
});

test('doubles the scale with each zoom level', () => {
  expect(projectPoint({ lat: 0, lon: 0 }, 3)).toEqual({ x: 2048, y: 2048 });
});

test('unprojectPixel inverts projectPoint', () => {
  expect(unprojectPixel(projectPoint({ lat: 43.2425, lon: 76.9496 }, 14.5), 14.5)).toEqual({
    lat: expect.closeTo(43.2425, 8),
    lon: expect.closeTo(76.9496, 8),
  });
});
