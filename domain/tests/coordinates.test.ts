import { expect, test } from 'vitest';
import { parseCoordinates } from '../src';

test.each([
  '-30.05, -51.2',
  '(−30.05 −51.2)',
  'geo:-30.05,-51.2',
  '-30,05; -51,2',
  '30.05 S 51.2 W',
  'w51.2 s30.05',
  `30°03'00"S 51°12'00"W`,
  '30° 3′ S, 51° 12′ W',
])('%s is a place in Porto Alegre', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-30.05, 6),
    lng: expect.closeTo(-51.2, 6),
  });
});

test.each([
  'Rua 24',
  '24 10',
  '40,22',
  '60.17',
  '95.1, 20.2',
  '10.5 N 20.5 S',
  `30°75' 51°12'`,
  '',
])('"%s" is no position', (text) => expect(parseCoordinates(text)).toBeNull());
