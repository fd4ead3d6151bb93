import { pageQuery } from '#common/schemas/fields.js';
import {
  bookingSchema,
  messageSchema,
  portraitSchema,
  ratingSchema,
  reportSchema,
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
import { MESSAGES, RIDE_REQUESTS } from '../services/work/allowances.js';
import { PHOTOS } from '../services/work/lanes.js';
import { choosePortrait, openPortrait } from '../services/verification/portrait.js';
import {
  blockPassenger,
  listBlockedPassengers,
  unblockPassenger,
} from '../services/rides/blocks.js';
import { bookRide } from '../services/rides/booking.js';
import { listRides, showRide } from '../services/rides/history.js';
import { listMessages, sendMessage } from '../services/rides/messages.js';
import { rateRide } from '../services/rides/rating.js';
import { listMyReports, reportRide } from '../services/rides/reporting.js';
import { takeStep } from '../services/rides/steps.js';
import { get, post, put, remove } from './route.js';

const sendJpeg = (res, bytes) => res.type('jpeg').send(bytes);

export const rideRoutes = [
  get('/rides', { query: ridesQuery }, listRides),
  post('/rides', { body: bookingSchema, creates: true, limits: [RIDE_REQUESTS] }, bookRide),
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
    { access: 'activeOrOnRide', body: messageSchema, creates: true, limits: [MESSAGES] },
    sendMessage,
  ),
  post('/rides/:id/rating', { body: ratingSchema, creates: true }, rateRide),
  get('/rides/:id/reports', {}, listMyReports),
  post('/rides/:id/reports', { access: 'signedIn', body: reportSchema, creates: true }, reportRide),
  get('/rides/:id/portrait', { lane: PHOTOS, send: sendJpeg }, openPortrait),
  put('/me/portrait', { body: portraitSchema, lane: PHOTOS, transaction: false }, choosePortrait),
  get('/trusted-drivers', { query: trustedDriversQuery }, listTrustedDrivers),
  put('/trusted-drivers/:driverId', {}, trustDriver),
  remove('/trusted-drivers/:driverId', {}, unmarkDriver('trusted')),
  get('/blocked-drivers', { query: pageQuery }, listBlockedDrivers),
  put('/blocked-drivers/:driverId', {}, blockDriver),
  remove('/blocked-drivers/:driverId', {}, unmarkDriver('blocked')),
  get('/blocked-passengers', { query: pageQuery }, listBlockedPassengers),
  put('/blocked-passengers/:passengerId', {}, blockPassenger),
  remove('/blocked-passengers/:passengerId', {}, unblockPassenger),
];
