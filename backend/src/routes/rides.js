import { pageQuery } from '#common/schemas/fields.js';
import {
  bookingSchema,
  messageSchema,
  ratingSchema,
  ridesQuery,
  stepSchema,
  trustedDriversQuery,
} from '#common/schemas/rides.js';
import {
  blockDriver,
  listBlockedDrivers,
  listTrustedDrivers,
  trustDriver,
  unmarkDriver,
} from '../services/rides/marks.js';
import { bookRide } from '../services/rides/booking.js';
import { listRides, showRide } from '../services/rides/history.js';
import { listMessages, sendMessage } from '../services/rides/messages.js';
import { rateRide } from '../services/rides/rating.js';
import { takeStep } from '../services/rides/steps.js';
import { get, post, put, remove } from './route.js';

export const rideRoutes = [
  get('/rides', { query: ridesQuery }, listRides),
  post('/rides', { body: bookingSchema, creates: true }, bookRide),
  get('/rides/:id', {}, showRide),
  put('/rides/:id/accept', { body: stepSchema }, takeStep('accept')),
  put('/rides/:id/decline', { body: stepSchema }, takeStep('decline')),
  put('/rides/:id/arrive', { body: stepSchema }, takeStep('arrive')),
  put('/rides/:id/start', { body: stepSchema }, takeStep('start')),
  put(
    '/rides/:id/complete',
    { access: 'activeOrFinishing', body: stepSchema },
    takeStep('complete'),
  ),
  put('/rides/:id/cancel', { body: stepSchema }, takeStep('cancel')),
  get('/rides/:id/messages', { query: pageQuery }, listMessages),
  post(
    '/rides/:id/messages',
    { access: 'activeOrOnRide', body: messageSchema, creates: true },
    sendMessage,
  ),
  post('/rides/:id/rating', { body: ratingSchema, creates: true }, rateRide),
  get('/trusted-drivers', { query: trustedDriversQuery }, listTrustedDrivers),
  put('/trusted-drivers/:driverId', {}, trustDriver),
  remove('/trusted-drivers/:driverId', {}, unmarkDriver('trusted')),
  get('/blocked-drivers', { query: pageQuery }, listBlockedDrivers),
  put('/blocked-drivers/:driverId', {}, blockDriver),
  remove('/blocked-drivers/:driverId', {}, unmarkDriver('blocked')),
];
