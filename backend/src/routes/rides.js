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
import { showMe } from '../services/accounts/profile.js';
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
import { listMessages, sendMessage, showMessage } from '../services/rides/messages.js';
import { rateRide } from '../services/rides/rating.js';
import { listMyReports, reportRide, showReportStatus } from '../services/rides/reporting.js';
import { takeStep } from '../services/rides/steps.js';
import { get, HOT, post, put, remove } from './route.js';

const sendJpeg = (res, bytes) => res.type('jpeg').send(bytes);

const STEP = { body: stepSchema, isChange: false, onRepeat: showRide };

export const rideRoutes = [
  get('/rides', { ...HOT, query: ridesQuery }, listRides),
  post(
    '/rides',
    { body: bookingSchema, creates: true, limits: [RIDE_REQUESTS], onRepeat: showRide },
    bookRide,
  ),
  get('/rides/:id', HOT, showRide),
  put('/rides/:id/accept', STEP, takeStep('accept')),
  put('/rides/:id/decline', STEP, takeStep('decline')),
  put('/rides/:id/arrive', STEP, takeStep('arrive')),
  put('/rides/:id/start', STEP, takeStep('start')),
  put('/rides/:id/complete', { ...STEP, access: 'signedIn' }, takeStep('complete')),
  put('/rides/:id/cancel', STEP, takeStep('cancel')),
  get('/rides/:id/messages', { ...HOT, query: pageQuery }, listMessages),
  post(
    '/rides/:id/messages',
    {
      access: 'activeOrOnRide',
      body: messageSchema,
      creates: true,
      limits: [MESSAGES],
      onRepeat: showMessage,
    },
    sendMessage,
  ),
  post('/rides/:id/rating', { body: ratingSchema, creates: true, onRepeat: showRide }, rateRide),
  get('/rides/:id/reports', {}, listMyReports),
  post(
    '/rides/:id/reports',
    {
      access: 'signedIn',
      body: reportSchema,
      isChange: ({ kind }) => kind !== 'safety',
      creates: true,
      onRepeat: showReportStatus,
    },
    reportRide,
  ),
  get('/rides/:id/portrait', { lane: PHOTOS, send: sendJpeg }, openPortrait),
  put(
    '/me/portrait',
    { body: portraitSchema, lane: PHOTOS, transaction: false, onRepeat: showMe },
    choosePortrait,
  ),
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
