import { parseCoordinates } from './coordinatesText';

test.each([
  '43.2425, 76.9496',
  '43.2425,76.9496',
  ' 43.2425\u00a076.9496 ',
  '43,2425, 76,9496',
  '43,2425; 76,9496',
  '43.2425° 76.9496°',
  '(43.2425000, 76.9496000)',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 43.2425, lon: 76.9496 });
});

test.each(['', '43.2425', '43, 76', 'Abay 10', '43.2425, 76.9496, 15'])('rejects %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
