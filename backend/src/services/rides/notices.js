import { formatMoney } from '#common/fare.js';
import { REASON_LABELS } from '#common/rideSteps.js';
import { driverNameOf, passengerNameOf, presentRide } from '../../presenters/rides.js';
import { notify } from '../notifications.js';

const fareOf = (ride) => formatMoney(ride.fareEstimate, ride.currency);
const carOf = (ride) => `${ride.colour} ${ride.make} ${ride.model}, ${ride.plate}`;
const why = ({ reason }) => (reason && reason !== 'other' ? `${REASON_LABELS[reason]}.` : '');
const sentences = (...parts) => parts.filter(Boolean).join(' ');

// For each status, the `[title, body]` that each role is told. `name` is the other person's.
const NOTICES = {
  requested: {
    driver: (name, ride) => [
      `Ride request from ${name}`,
      `${fareOf(ride)}, from ${ride.pickup.addressText}`,
    ],
  },
  accepted: { passenger: (name, ride) => [`${name} is on the way`, carOf(ride)] },
  arrived: { passenger: (name, ride) => [`${name} has arrived`, `Look for a ${carOf(ride)}`] },
  in_progress: {
    passenger: (name, ride) => ['Your ride has started', `Heading to ${ride.dropoff.addressText}`],
  },
  completed: {
    passenger: (name, ride) => ['Ride completed', `Pay ${fareOf(ride)} directly to ${name}`],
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

export const sidesOf = (ride) => [
  {
    role: 'passenger',
    userId: ride.passengerId,
    otherId: ride.driverId,
    otherName: driverNameOf(ride),
  },
  {
    role: 'driver',
    userId: ride.driverId,
    otherId: ride.passengerId,
    otherName: passengerNameOf(ride),
  },
];

/** Once committed, and first to the side that is waiting to hear. */
export const tellBoth = (unit, { passengerId, driverId }, event, payloadFor) =>
  unit.afterCommit(() => {
    const ids = unit.user?.id === passengerId ? [driverId, passengerId] : [passengerId, driverId];
    for (const userId of ids) unit.live.tell(userId, event, payloadFor(userId));
  });

/** Sends both sides the ride, and tells whoever did not take its latest step. */
export function announce(unit, ride) {
  const event = ride.events.at(-1);
  tellBoth(unit, ride, 'ride:changed', (userId) => presentRide(ride, userId));
  for (const { role, userId, otherId, otherName } of sidesOf(ride)) {
    const notice = role !== event.actor && NOTICES[ride.status][role]?.(otherName, ride, event);
    if (!notice) continue;
    const [title, body] = notice;
    const kind = ride.status === 'requested' ? 'ride_request' : 'ride_update';
    notify(unit, userId, {
      kind,
      title,
      body,
      data: { rideId: ride.id },
      aboutUserId: otherId,
    });
  }
}
