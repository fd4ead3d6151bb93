import {
  MAX_DOCUMENT_IMAGES,
  MAX_IMAGE_MB,
  MAX_IMAGE_MEGAPIXELS,
  MAX_JSON_KB,
  MAX_SAVED_PLACES,
} from '#common/limits.js';

/** A fault in the set-up, which the operator can mend from its message alone. */
export class StartupError extends Error {}

export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const CATALOGUE = {
  invalid_input: [400, 'Some of the details need correcting.'],
  malformed_request: [400, 'The request could not be read.'],
  malformed_json: [400, 'The request body is not valid JSON.'],
  broken_image: [400, 'This image is damaged or incomplete. Take the photo again.'],
  too_many_images: [400, `A document can have at most ${MAX_DOCUMENT_IMAGES} images.`],
  channel_unavailable: [400, 'Codes cannot be sent to this kind of contact. Use the other kind.'],
  confirmation_required: [400, 'Choose a replacement document, or confirm archiving without one.'],
  wrong_pin: [400, 'That PIN is wrong.'],

  signed_out: [401, 'Sign in to continue.'],
  wrong_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  older_code: [401, 'That code is from an earlier message. Use the newest one.'],

  https_required: [403, 'This service is only available over HTTPS.'],
  suspended: [403, 'Your account is suspended, so you cannot do this.'],
  deletion_requested: [403, 'You asked for your account to be deleted, so you cannot do this.'],
  staff_only: [403, 'Only staff can do this.'],
  admin_only: [403, 'Only an admin can do this.'],
  not_yours: [403, 'This belongs to someone else.'],
  own_record: [403, 'You cannot decide on your own records.'],
  identity_required: [403, 'Identity verification required'],
  not_eligible: [403, 'You cannot go online yet.'],
  passenger_only: [403, 'Only the passenger can do this.'],
  fleet_suspension: [403, 'This fleet has suspended you, so you cannot use its vehicles.'],
  invite_for_someone_else: [
    403,
    'This invite is for someone else. Sign in with the e-mail address or phone number that it was sent to.',
  ],

  not_found: [404, 'Not found.'],
  malformed_id: [404, 'The id in the address is malformed.'],
  invite_unknown: [404, 'No invite has this code. Check it and try again.'],

  idempotency_key_reused: [409, 'This Idempotency-Key was already used for a different request.'],
  last_admin: [409, 'This is the last active admin. Make someone else an admin first.'],
  no_change: [409, 'That is already so.'],
  limit_reached: [409, 'You have as many of these as an account can hold.'],
  staff_contact: [409, 'A staff account cannot be moved. Take away its role first.'],
  contact_in_use: [409, 'An account already uses this contact. It must be erased first.'],
  account_closing: [409, 'This person has asked for their account to be deleted.'],
  deletion_not_requested: [409, 'This person has not asked for deletion.'],
  ride_under_way: [409, 'This person is on a ride. Try again once it has finished.'],
  verification_open: [409, 'Your identity is already being checked.'],
  already_decided: [409, 'This item has already been decided or withdrawn.'],
  hire_use_unconfirmed: [
    409,
    'This policy seems not to cover carrying passengers for payment. Confirm to approve it anyway.',
  ],
  not_ready: [409, 'This item is not ready for review yet.'],
  document_expired: [409, 'This document is past its expiry date.'],
  images_locked: [409, 'Images can only be added while a document is waiting for review.'],
  already_archived: [409, 'This document is already archived.'],
  details_locked: [409, 'A document cannot be changed once it has been sent for review.'],
  not_revocable: [409, 'Only an approval can be revoked, and only once.'],
  plate_repeated: [409, 'You already have a vehicle with this plate.'],
  plate_in_use: [409, 'Another driver is online or on a ride in a vehicle with this plate.'],
  vehicle_locked: [409, 'You cannot change vehicle during a ride.'],
  saved_places_full: [409, `You can save at most ${MAX_SAVED_PLACES} places. Delete one first.`],
  vehicle_in_use: [409, 'A driver is online or on a ride with this vehicle.'],
  offer_unavailable: [409, 'This driver is no longer available. Choose another.'],
  fare_changed: [409, 'The fare has changed.'],
  already_on_ride: [409, 'You already have a ride under way.'],
  illegal_step: [409, 'That step is not possible now.'],
  no_show_too_soon: [409, 'You cannot report a no-show yet.'],
  too_many_pins: [409, 'Too many wrong PINs, so the ride was cancelled.'],
  cannot_follow: [409, 'A link can be made from acceptance until the ride ends.'],
  messages_closed: [409, 'Messages can be sent from acceptance until the ride ends.'],
  ride_not_completed: [409, 'Only a completed ride can be rated.'],
  already_rated: [409, 'You have already rated this ride.'],
  no_ride_together: [409, 'You can trust a driver after completing a ride with them.'],
  driver_blocked: [409, 'You have blocked this driver. Unblock them first.'],
  cannot_report: [409, 'This ride cannot be reported.'],
  already_reported: [409, 'You have already sent this kind of report about this ride.'],
  report_closed: [409, 'This report has already been closed.'],
  open_safety_report: [409, 'A safety report on one of their rides is still open. Close it first.'],
  invite_unavailable: [409, 'This fleet cannot take new drivers at the moment.'],
  already_member: [409, 'This driver is already in the fleet.'],
  invite_used: [409, 'This invite has already been used.'],
  invite_expired: [409, 'This invite has expired. Ask the fleet for a new one.'],
  invite_revoked: [409, 'The fleet has revoked this invite.'],

  body_too_large: [413, `A request can be at most ${MAX_JSON_KB} KB.`],
  image_too_large: [413, `An image can be at most ${MAX_IMAGE_MB} MB.`],
  too_many_pixels: [413, `An image can be at most ${MAX_IMAGE_MEGAPIXELS} megapixels.`],

  unsupported_image: [
    415,
    'This file is not a JPEG or PNG image. For a PDF, use a screenshot or a photo of it.',
  ],
  unsupported_body: [415, 'The request body must be JSON.'],

  rate_limited: [429, 'Too many attempts.'],
  too_busy: [429, 'Too many requests at once.'],

  internal: [500, 'Something went wrong on our side. Try again.'],
  code_not_sent: [503, 'The code could not be sent. Try again in a moment.'],
  database_unavailable: [
    503,
    'The service cannot reach its records just now. Try again in a moment.',
  ],
  storage_unavailable: [503, 'Photos cannot be stored or opened just now. Try again in a moment.'],
};

/**
 * An error from the catalogue. `message` says it more exactly, `field` has a form show it beside
 * that field, and other details join the reply.
 */
export function problem(code, { message = CATALOGUE[code][1], field, ...details } = {}) {
  if (field) details.fields = { [field]: message };
  return new ApiError(CATALOGUE[code][0], code, message, details);
}

/** A failure on our side, whose `cause` goes to the log. */
export const outage = (code, cause) => Object.assign(problem(code), { cause });

export const invalidField = (field, message) => problem('invalid_input', { message, field });

export const notFound = (thing) => problem('not_found', { message: `No such ${thing}.` });

export const notYours = (thing) =>
  problem('not_yours', { message: `This ${thing} belongs to someone else.` });
