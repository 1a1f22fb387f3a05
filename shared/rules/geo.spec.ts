import { expect, test } from 'vitest';
import { calculateDistanceKm, findNearestCity } from './geo.ts';

const ALMATY = { lat: 43.245, lon: 76.93 };
const KONAYEV = { lat: 43.867, lon: 77.063 };
const ASTANA = { lat: 51.14, lon: 71.43 };

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 43, lon: 77 }, { lat: 44, lon: 77 })).toBeCloseTo(111.2, 1);
});

test('Almaty is about 970 km from Astana', () => {
  expect(calculateDistanceKm(ALMATY, ASTANA)).toBeCloseTo(970, -1);
});

test('a point within the radius of two cities belongs to the nearer one', () => {
  expect(findNearestCity({ lat: 43.6, lon: 77 }, [ALMATY, KONAYEV])).toBe(KONAYEV);
});

test('a point outside every city has no nearest city', () => {
  expect(findNearestCity(ASTANA, [ALMATY, KONAYEV])).toBeNull();
});
