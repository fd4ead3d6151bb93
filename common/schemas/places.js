import { addressText, form, line, point, pointText } from './fields.js';

const label = () => line('Label', 40);

export const labelSchema = form({ label: label().required() });

export const savedPlaceSchema = labelSchema.shape({
  location: point('Location').required(),
  addressText: addressText(),
});

export const savedPlaceChangeSchema = form({
  label: label(),
  location: point('Location'),
  addressText: addressText(),
}).test('not empty', 'Give a label, a location or an address to change.', (change) =>
  Object.values(change).some((value) => value !== undefined),
);

export const placesQuery = form({ q: line('Search', 200), near: pointText('near') });
