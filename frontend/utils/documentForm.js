import { DOCUMENT_TYPES, isAnyCarPolicy, isPersonal } from '@ride/common/documents.js';
import { documentSchema, lastDay } from '@ride/common/schemas/documents.js';
import { lettersAndDigits } from '@ride/common/text.js';
import { findVehicle } from '@ride/common/wallet.js';
import { boolean, mixed, string } from 'yup';

/** The answer "no one vehicle". A blank is no answer, so "any car" is never a default. */
export const NO_VEHICLE = 'none';

const FLEET = 'fleet:';

/** The answer "every car in this fleet". */
export const fleetChoice = (fleetId) => FLEET + fleetId;

export const isFleetChoice = (answer) => answer.startsWith(FLEET);

export const BLANK_DOCUMENT = {
  type: '',
  vehicleId: '',
  issuer: '',
  number: '',
  issueDate: '',
  expiryDate: '',
  noExpiry: false,
  photos: [],
  // What the app, and not the person, last put in each field.
  suggested: {},
};

const READ_FIELDS = ['number', 'issueDate', 'expiryDate', 'vehicleId'];

export const isAsSuggested = (values, field) =>
  Boolean(values[field]) && values[field] === values.suggested?.[field];

/** Whether a draft holds any of the person's own work. */
export const isBegun = (values) =>
  Boolean(values?.photos?.length) ||
  ['issuer', 'number', 'issueDate', 'expiryDate'].some(
    (field) => values?.[field] && !isAsSuggested(values, field),
  );

/** A renewal is of the same type, and for the same cars. */
export function presetFrom(wallet, document) {
  const { type, fleetId, vehicleId } = document;
  if (fleetId) return { type, vehicleId: fleetChoice(fleetId) };
  if (isAnyCarPolicy(document) || isPersonal(document)) return { type, vehicleId: NO_VEHICLE };
  return { type, vehicleId: findVehicle(wallet, vehicleId)?.id ?? '' };
}

export const vehicleWithPlate = ({ vehicles }, plate) =>
  vehicles.find((vehicle) => lettersAndDigits(vehicle.plate) === lettersAndDigits(plate));

/** A value, or a blank, for each field that a reading can fill. */
export function suggestionsFrom(wallet, reading) {
  const vehicleId = reading.plate && vehicleWithPlate(wallet, reading.plate)?.id;
  const found = { ...reading, vehicleId };
  return Object.fromEntries(READ_FIELDS.map((field) => [field, found[field] ?? '']));
}

/** The issuer of the paper being renewed, or of the last of its type, or the UK's licensing agency. */
export function likelyIssuer({ documents }, { type, renewed, countryCode }) {
  const isLike = (one) => one.type === type && type !== 'other';
  const last = renewed?.type === type ? renewed : documents.find(isLike);
  return last?.issuer ?? (type === 'licence' && countryCode === 'GB' ? 'DVLA' : '');
}

export const asksForVehicle = (type) => Boolean(type) && !DOCUMENT_TYPES[type].personal;

export const asksForExpiry = (type, noExpiry) => !(noExpiry && DOCUMENT_TYPES[type]?.mayNotExpire);

/** The server's rules, but with no vehicle and no expiry each said outright. */
export const documentFormSchema = documentSchema.shape({
  noExpiry: boolean(),
  suggested: mixed(),
  vehicleId: string().when('type', ([type], field) =>
    asksForVehicle(type) ? field.required('Choose which car this is for.') : field,
  ),
  expiryDate: mixed().when(['type', 'noExpiry'], ([type, noExpiry], field) =>
    asksForExpiry(type, noExpiry) ? lastDay(type).required() : field,
  ),
});

/** What is sent for the form's values. An answer whose field is no longer shown is left out. */
export function detailsOf(values) {
  const { vehicleId, expiryDate, noExpiry, suggested, ...rest } = values;
  const { type } = values;
  const cars = isFleetChoice(vehicleId)
    ? { fleetId: vehicleId.slice(FLEET.length) }
    : { vehicleId };
  const details = {
    ...rest,
    ...(asksForVehicle(type) && vehicleId !== NO_VEHICLE && cars),
    ...(asksForExpiry(type, noExpiry) && { expiryDate }),
  };
  const readFromPhoto = READ_FIELDS.filter((field) =>
    isAsSuggested({ ...details, suggested }, field),
  );
  return { ...details, ...(readFromPhoto.length > 0 && { readFromPhoto }) };
}
