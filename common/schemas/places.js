import * as yup from 'yup';
import { MAX_ADDRESS_LENGTH } from '../limits.js';
import { addressText, form, line, point, pointText, rule, wholeNumber } from './fields.js';

const label = () => line('Label', 40);

export const labelSchema = form({ label: label().required() });

export const savedPlaceSchema = labelSchema.shape({
  location: point('Location').required(),
  addressText: addressText(),
  position: wholeNumber('Position', 1, Number.MAX_SAFE_INTEGER),
});

export const savedPlaceChangeSchema = form({
  label: label(),
  location: point('Location'),
  addressText: addressText(),
}).test('not empty', 'Give a label, a location or an address to change.', (change) =>
  Object.values(change).some((value) => value !== undefined),
);

const RADIUS_MESSAGE = 'radiusKm must be a number above 0.';

const radiusKm = () =>
  rule(
    yup
      .number()
      .typeError(RADIUS_MESSAGE)
      .transform((value, typed) => (typed === '' ? undefined : value)),
    RADIUS_MESSAGE,
    (value) => value > 0 && Number.isFinite(value),
  );

export const coverageQuery = form({ near: pointText('near') });

export const placesQuery = form({
  q: line('Search', MAX_ADDRESS_LENGTH),
  near: pointText('near'),
  radiusKm: radiusKm(),
});
