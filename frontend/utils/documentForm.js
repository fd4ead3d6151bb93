import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { documentSchema, lastDay } from '@ride/common/schemas/documents.js';
import { boolean, mixed, string } from 'yup';

/** The answer "no one vehicle". A blank is no answer, so "any car" is never a default. */
export const NO_VEHICLE = 'none';

export const BLANK_DOCUMENT = {
  type: '',
  vehicleId: '',
  issuer: '',
  number: '',
  issueDate: '',
  expiryDate: '',
  noExpiry: false,
  photos: [],
};

export const asksForVehicle = (type) => Boolean(type) && !DOCUMENT_TYPES[type].personal;

export const asksForExpiry = (type, noExpiry) => !(noExpiry && DOCUMENT_TYPES[type]?.mayNotExpire);

/** The server's rules, but with no vehicle and no expiry each said outright. */
export const documentFormSchema = documentSchema.shape({
  noExpiry: boolean(),
  vehicleId: string().when('type', ([type], field) =>
    asksForVehicle(type) ? field.required('Choose which car this is for.') : field,
  ),
  expiryDate: mixed().when(['type', 'noExpiry'], ([type, noExpiry], field) =>
    asksForExpiry(type, noExpiry) ? lastDay(type).required() : field,
  ),
});

/** What is sent for the form's values. An answer whose field is no longer shown is left out. */
export function detailsOf({ vehicleId, expiryDate, noExpiry, ...values }) {
  const { type } = values;
  return {
    ...values,
    ...(asksForVehicle(type) && vehicleId !== NO_VEHICLE && { vehicleId }),
    ...(asksForExpiry(type, noExpiry) && { expiryDate }),
  };
}
