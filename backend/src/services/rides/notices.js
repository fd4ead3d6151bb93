import { formatMoney } from '#common/fare.js';
import { greatCircleKm, spellDistance } from '#common/geo.js';
import { REASON_LABELS } from '#common/rideSteps.js';
import {
  asKnownTo,
  namesOf,
  otherRole,
  presentRide,
  regionOfRide,
} from '../../presenters/rides.js';
import { liveRidesOf, MATCHED } from './liveRides.js';
import { notifyAll } from '../notices/notifications.js';
import { readRide } from './records.js';

const fareOf = (ride) => formatMoney(ride.fareEstimate, ride.currency);
const carOf = (ride) => `${ride.colour} ${ride.make} ${ride.model}, ${ride.plate}`;
const why = ({ reason }) => (reason && reason !== 'other' ? `${REASON_LABELS[reason]}.` : '');
const sentences = (...parts) => parts.filter(Boolean).join(' ');

export const spellDistanceOn = (ride, km) => spellDistance(km, regionOfRide(ride).units);

const whereLastSeen = (ride) =>
  ride.lat === null
    ? 'has sent no position'
    : `was last seen ${spellDistanceOn(ride, greatCircleKm(ride, ride.pickup))} from the pickup`;

const doubtedArrival = (name, ride) => [
  `We cannot see ${name} at the pickup`,
  `They say they are there. The car ${whereLastSeen(ride)}. Give your PIN only once you are in it.`,
];

// For each status, the `[title, body]` that each role is told. `name` is the other person's.
const NOTICES = {
  requested: {
    driver: (name, ride) => [
      `Ride request from ${name}`,
      // No address, as this stays in their inbox whether or not they accept.
      `${fareOf(ride)} for ${spellDistanceOn(ride, ride.distanceKm)}`,
    ],
  },
  accepted: { passenger: (name, ride) => [`${name} is on the way`, carOf(ride)] },
  arrived: {
    passenger: (name, ride) =>
      ride.arrivalDoubted
        ? doubtedArrival(name, ride)
        : [`${name} has arrived`, `Look for a ${carOf(ride)}`],
  },
  in_progress: {
    passenger: (name, ride) => ['Your ride has started', `Heading to ${ride.dropoff.addressText}`],
  },
  completed: {
    passenger: (name, ride) => ['Ride completed', `Pay ${fareOf(ride)} to ${name}`],
    driver: (name, ride) => ['Ride completed', `Collect ${fareOf(ride)} from ${name}`],
  },
  declined: {
    passenger: (name, ride, event) => [
      `${name} cannot take this ride`,
      sentences(why(event), 'Choose another driver.'),
    ],
    driver: (name, ride, event) =>
      event.reason === 'no_answer' && [
        `You missed a request from ${name}`,
        'It does not affect your score.',
      ],
  },
  cancelled: {
    passenger: (name, ride, event) => [
      event.actor === 'driver' ? `${name} cancelled the ride` : 'Your ride was cancelled',
      sentences(why(event), 'You can book another driver.'),
    ],
    driver: (name, ride, event) => [
      event.actor === 'passenger' ? `${name} cancelled the ride` : 'Your ride was cancelled',
      sentences(why(event), 'It does not affect your score.'),
    ],
  },
};

/** Sends people their copies of the ride, once it is committed. */
export const sendRide = (unit, ride, userIds = [ride.passengerId, ride.driverId]) =>
  unit.afterCommit(() => {
    for (const id of userIds) unit.live.tell(id, 'ride:changed', presentRide(ride, id, unit.now));
  });

/** Sends the ride that a driver is on again, because something that it shows has changed. */
export async function showCurrentRide(unit, driverId) {
  const current = await liveRidesOf(unit, 'driverId', driverId)
    .select('id')
    .where('status', 'in', MATCHED)
    .executeTakeFirst();
  if (current) sendRide(unit, await readRide(unit, current.id));
}

function noticeTo(role, ride) {
  const other = otherRole(role);
  const event = ride.events.at(-1);
  const notice =
    role !== event.actor && NOTICES[ride.status][role]?.(namesOf(ride)[other], ride, event);
  if (!notice) return null;
  const [title, body] = notice;
  const kind = ride.status === 'requested' ? 'ride_request' : 'ride_update';
  const [userId, aboutUserId] = [ride[`${role}Id`], ride[`${other}Id`]];
  return { userId, kind, title, body, data: { rideId: ride.id }, aboutUserId };
}

/** Sends both sides the ride, and tells whoever did not take its latest step. */
export async function announce(unit, ride) {
  sendRide(unit, ride);
  const notices = ['passenger', 'driver'].map((role) => noticeTo(role, asKnownTo(role, ride)));
  await notifyAll(unit, notices.filter(Boolean));
}
