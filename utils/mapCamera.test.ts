import fc from 'fast-check';
import {
  centerOnPoint,
  CITY_ZOOM,
  DISTRICT_ZOOM,
  excludeOutliers,
  fitCity,
  fitPoints,
  isPointInFrame,
  revealPoint,
} from './mapCamera';
import { getOffsetFromCenter, getPointAtOffset } from './mapProjection';

const CENTER = { lat: 43.245, lon: 76.93 };
const CAMERA = { center: CENTER, zoom: 14 };
const VIEWPORT = {
  width: 400,
  height: 800,
  padding: { top: 100, right: 50, bottom: 300, left: 50 },
};
const offsetArbitrary = fc.double({ min: -0.3, max: 0.3, noNaN: true });
const pointArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([lat, lon]) => ({ lat: CENTER.lat + lat, lon: CENTER.lon + lon }));

function expectOffset(point, camera, x, y) {
  expect(getOffsetFromCenter(point, camera)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
}

test('centerOnPoint uses the middle of the area inside the padding', () => {
  expectOffset(CENTER, centerOnPoint(CENTER, 14, VIEWPORT), 0, -100);
});

test('revealPoint lifts a covered point to the edge of the padding', () => {
  const point = getPointAtOffset({ x: 20, y: 350 }, CAMERA);

  expectOffset(point, revealPoint(point, CAMERA, VIEWPORT), 20, 100);
});

test('revealPoint does not move a visible point', () => {
  const point = getPointAtOffset({ x: -120, y: -200 }, CAMERA);

  expectOffset(point, revealPoint(point, CAMERA, VIEWPORT), -120, -200);
});

test('revealPoint respects the bottom padding when the paddings overlap', () => {
  const viewport = { ...VIEWPORT, height: 360 };

  expectOffset(CENTER, revealPoint(CENTER, CAMERA, viewport), 0, -120);
});

test('fitPoints frames every point', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), points => {
      const camera = fitPoints(points, VIEWPORT);
      return points.every(point => isPointInFrame(point, camera, VIEWPORT));
    }),
    { seed: 4 },
  );
});

test('fitPoints zooms in until the outermost points reach the padding', () => {
  const east = { ...CENTER, lon: 77 };

  expectOffset(east, fitPoints([CENTER, east], VIEWPORT), 150, -100);
});

test('fitPoints shows a single point with its district', () => {
  expect(fitPoints([CENTER], VIEWPORT).zoom).toBe(DISTRICT_ZOOM);
});

test('fitPoints gives minZoom precedence over maxZoom', () => {
  expect(fitPoints([CENTER], VIEWPORT, { minZoom: 17, maxZoom: 15 }).zoom).toBe(17);
});

test('fitCity centers on a city without locations', () => {
  expect(fitCity(CENTER, [], VIEWPORT)).toEqual(centerOnPoint(CENTER, CITY_ZOOM, VIEWPORT));
});

test('excludeOutliers drops one location in a distant suburb', () => {
  const points = [0, 1, 2, 3, 4, 5].map(step => ({ ...CENTER, lon: CENTER.lon + step / 100 }));

  expect(excludeOutliers([...points, { lat: 43.55, lon: 77.05 }])).toEqual(points);
});

test('excludeOutliers keeps both of two distant locations', () => {
  expect(excludeOutliers([CENTER, { lat: 43.55, lon: 77.05 }])).toHaveLength(2);
});
