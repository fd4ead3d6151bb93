import { MAX_SEATS } from '../limits.js';
import { plainDigits } from '../text.js';
import {
  amount,
  flag,
  form,
  id,
  line,
  pageFields,
  point,
  pointFields,
  reason,
  rule,
  wholeNumber,
} from './fields.js';

const plate = () =>
  rule(line('Plate', 16), 'A plate needs a letter or digit.', (text) => /[\p{L}\p{N}]/u.test(text))
    .transform((text) => (typeof text === 'string' ? plainDigits(text).toUpperCase() : text))
    .required();

export const vehicleSchema = form({
  make: line('Make', 40).required(),
  model: line('Model', 40).required(),
  colour: line('Colour', 30).required(),
  plate: plate(),
  seats: wholeNumber('Passenger seats', 1, MAX_SEATS).required(),
  fleetId: id('Fleet'),
});

/** The plate is what papers and passengers know a car by, so it cannot be corrected. */
export const vehicleChangeSchema = vehicleSchema
  .pick(['make', 'model', 'colour', 'seats'])
  .partial();

export const vehiclesQuery = form({ ...pageFields, fleetId: id('Fleet') });
export const coverQuery = form({ vehicleId: id('Vehicle') });
export const plateQuery = form({ ...pageFields, q: plate() });

/** With `driverId`, a repeat never catches the driver of the next shift. */
export const setOfflineSchema = form({ reason: reason(), driverId: id('Driver') });

const baseFare = () => amount('Base fare', { max: 1000 });
const MAX_RATE = 100;

/** The fares form, where the rate is per mile or per km as the driver's country has it. */
export const faresSchema = form({
  baseFare: baseFare().required(),
  rate: amount('Rate', { max: MAX_RATE }).required(),
});

export const offerSchema = form({
  online: flag('Online').required(),
  vehicleId: id('Vehicle'),
  baseFare: baseFare(),
  farePerKm: amount('Fare per km', { decimals: 4, max: MAX_RATE }),
  location: point('Location'),
});

export const positionSchema = form(pointFields);
