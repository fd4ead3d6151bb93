import { describePickup, describePlace, placeAt } from './places';

const point = { lat: 51.5, lng: -0.1 };
const house = { ...point, kind: 'address', addressText: '1 High Street, London' };

test('a rough fix is marked for the passenger and the driver, and never passes for an address', () => {
  expect(placeAt(point, [house]).addressText).toBe('1 High Street, London');
  expect(placeAt(point, [house], true).addressText).toBe('Approximate: near 1 High Street, London');
  expect(describePickup(undefined, { point, approximate: true })).toBe('Approximate location');
});

test('coordinates stay on one line', () => {
  expect(describePlace(placeAt(point))).toEqual({ title: 'Pin at 51.5000, -0.1000', subtitle: '' });
});
