import fc from 'fast-check';
import {
  buildClusterIndex,
  listVisibleItems,
  quantizeZoom,
  shouldRecluster,
} from './mapClustering';
import { getPointAtOffset, MAX_ZOOM } from './mapProjection';

const CAMERA = { center: { lat: 43.245, lon: 76.93 }, zoom: 12 };
const SIZE = { width: 390, height: 844 };

/** Each offset is a screen position relative to the center of `CAMERA`. */
function listItems(offsets, camera = CAMERA) {
  const pins = offsets.map(([x, y], index) => ({
    id: `pin-${index}`,
    ...getPointAtOffset({ x, y }, CAMERA),
  }));
  return listVisibleItems(buildClusterIndex(pins, quantizeZoom(camera.zoom)), camera, SIZE);
}

function buildRow(...xOffsets) {
  return xOffsets.map(x => [x, 0]);
}

test('keeps distant pins separate', () => {
  expect(listItems(buildRow(-100, 100))).toMatchObject([{ kind: 'pin' }, { kind: 'pin' }]);
});

test('merges overlapping pins into a cluster', () => {
  expect(listItems(buildRow(-10, 0, 10))).toMatchObject([{ kind: 'cluster', pins: [{}, {}, {}] }]);
});

test('a pin next to the centroid of a cluster joins that cluster', () => {
  expect(listItems(buildRow(0, 60, 60, 100))).toMatchObject([
    { kind: 'cluster', pins: [{}, {}, {}, {}] },
  ]);
});

test('a cluster separates at its expansion zoom', () => {
  const [{ expansionZoom }] = listItems(buildRow(-5, 5));

  expect(listItems(buildRow(-5, 5), { ...CAMERA, zoom: expansionZoom })).toHaveLength(2);
});

test.each([10, MAX_ZOOM])('pins at one point form a group at zoom %i', zoom => {
  expect(listItems(buildRow(0, 0, 0), { ...CAMERA, zoom })).toMatchObject([
    { kind: 'group', pins: [{}, {}, {}] },
  ]);
});

test('a large group lists all of its pins', () => {
  const [group] = listItems(Array(25).fill([0, 0]));

  expect(group.pins).toHaveLength(25);
});

test('a fractional zoom separates pins that have enough space', () => {
  expect(listItems(buildRow(-25, 25), { ...CAMERA, zoom: 12.9 })).toHaveLength(2);
});

test('a cluster that remains at the maximum zoom is a group', () => {
  const camera = { ...CAMERA, zoom: MAX_ZOOM - 1e-6 };

  expect(listItems(buildRow(0, -2, 2), camera)).toMatchObject([{ kind: 'group' }]);
});

test('omits pins far outside the screen', () => {
  expect(listItems(buildRow(0, 600))).toMatchObject([{ id: 'pin-0' }]);
});

test('every pin on the screen is in exactly one item', () => {
  const offsetArbitrary = fc.tuple(
    fc.integer({ min: -195, max: 195 }),
    fc.integer({ min: -422, max: 422 }),
  );
  fc.assert(
    fc.property(fc.array(offsetArbitrary, { size: 'medium' }), offsets => {
      const pins = listItems(offsets).flatMap(item => item.pin ?? item.pins);

      expect(pins.map(pin => pin.id).sort()).toEqual(
        offsets.map((_, index) => `pin-${index}`).sort(),
      );
    }),
    { seed: 4 },
  );
});

test('2,000 locations that cover the whole screen need fewer than 120 markers', () => {
  const offsets = Array.from({ length: 2000 }, (_, index) => [
    (index % 40) * 20 - 400,
    Math.floor(index / 40) * 24 - 600,
  ]);

  expect(listItems(offsets).length).toBeLessThan(120);
});

test.each([
  ['a short pan', 30, 12, false],
  ['a long pan', 80, 12, true],
  ['a slight zoom', 0, 12.1, false],
  ['a zoom to another level', 0, 11.95, true],
])('shouldRecluster after %s', (_, x, zoom, expected) => {
  const center = getPointAtOffset({ x, y: 0 }, CAMERA);

  expect(shouldRecluster(CAMERA, { center, zoom })).toBe(expected);
});
