import { buildDirectionsUrl, listDirectionsProviders } from './directions';

test.each([
  ['twoGis', 'https://2gis.kz/routeSearch/rsType/car/to/76.949600,43.242500'],
  ['yandex', 'https://yandex.kz/maps/?rtext=~43.242500,76.949600'],
  ['google', 'https://www.google.com/maps/dir/?api=1&destination=43.242500,76.949600'],
  ['apple', 'https://maps.apple.com/?daddr=43.242500,76.949600'],
])('builds the %s link in its coordinate order', (provider, expectedUrl) => {
  expect(buildDirectionsUrl(provider, { lat: 43.2425, lon: 76.9496 })).toBe(expectedUrl);
});

test('does not offer Apple Maps on Android', () => {
  expect(listDirectionsProviders('android')).toEqual(['twoGis', 'yandex', 'google']);
});
