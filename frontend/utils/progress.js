import { firstNameOf } from '@ride/common/accounts.js';
import { greatCircleKm, travelMinutes } from '@ride/common/geo.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { isRecent } from '@ride/common/whereabouts.js';
import { formatAge, formatClock } from './dates';
import { describeCar, otherPartyOf, spellMinutes, spellTimer } from './rides';

const FRESH_POSITION_MS = 15_000;

/** The end of the trip that the car is heading for. */
export const nextStopOf = (ride) => (ride.status === 'in_progress' ? ride.dropoff : ride.pickup);

function minutesToNextStop(ride) {
  if (ride.driverPosition)
    return travelMinutes(greatCircleKm(ride.driverPosition, nextStopOf(ride)));
  return ride.status === 'in_progress' ? travelMinutes(ride.distanceKm) : null;
}

/** What a passenger is told in place of the status, when the car's position does not bear it out. */
function describeDoubt(ride, now, distance) {
  const { driver, driverPosition: position, status } = ride;
  if (ride.role === 'driver' || status === 'requested') return null;
  if (!position) return { title: `No position from ${driver.displayName}`, hint: 'Try a message.' };

  const stop = status === 'in_progress' ? 'drop-off' : 'pickup';
  const away = `${distance(greatCircleKm(position, nextStopOf(ride)))} from the ${stop}`;
  if (!isRecent(position, now)) {
    const silence = spellMinutes(Math.floor((now - new Date(position.at)) / MINUTE_MS));
    return {
      title: `No position from ${driver.displayName} for ${silence}`,
      hint: `Last seen ${away}`,
    };
  }
  const isDoubted = status === 'arrived' && ride.arrivalDoubted;
  return (
    isDoubted && { title: `The car is ${away}`, hint: 'Give your PIN only once you are in it.' }
  );
}

/** What is happening and what comes next, as `{title, hint}` for whoever is looking. */
export function describeProgress(ride, now, distance) {
  const doubt = describeDoubt(ride, now, distance);
  if (doubt) return doubt;
  const name = otherPartyOf(ride).displayName;
  const minutes = minutesToNextStop(ride);
  const estimate = minutes ? `About ${spellMinutes(minutes)}` : 'No estimate yet';
  const waited = `Waiting ${spellTimer(now - new Date(ride.arrivedAt))}`;

  const [title, hint] = {
    passenger: {
      requested: [`Waiting for ${name}`, 'They have a minute to answer.'],
      accepted: [`${name} is on the way`, `${estimate} to the pickup`],
      arrived: [
        `${name} has arrived`,
        `${waited}. Check the ${ride.hasPortrait ? 'face and ' : ''}plate.`,
      ],
      in_progress: ['On your way', `${estimate} to the drop-off`],
    },
    driver: {
      requested: [`${name} wants a ride`, 'Declining does not affect your score.'],
      accepted: ['Drive to the pickup', `${estimate} away`],
      arrived: [
        `Wait for ${firstNameOf(ride.passenger)}`,
        ride.pinAdded ? 'We cannot see you at the pickup, so you need their PIN.' : waited,
      ],
      in_progress: ['Drive to the drop-off', `${estimate} to go`],
    },
  }[ride.role][ride.status];
  return { title, hint };
}

/** How far the car on the map can be believed, as a Chip's props. */
export function describePositionAge(position, now) {
  if (!position) return { icon: 'access-point-off', label: 'No position' };
  const { at } = position;
  const age = now - new Date(at);
  if (age < FRESH_POSITION_MS) {
    return {
      icon: 'access-point',
      tone: 'good',
      label: `Live, ${Math.max(0, Math.round(age / 1000))} s ago`,
    };
  }
  const ago = age < MINUTE_MS ? `${Math.round(age / 1000)} s ago` : formatAge(at, now);
  return { icon: 'access-point-off', tone: 'warning', label: `Last seen ${ago}` };
}

function describeCompany({ role, status, driver, passenger }) {
  const [other, waiting, riding, ended] = {
    passenger: [driver, 'I am waiting for', 'I am riding with', 'I rode with'],
    driver: [passenger, 'I am picking up', 'I am driving', 'I drove'],
  }[role];
  if (status === 'cancelled') return `My ride with ${other.displayName} was cancelled`;
  return `${{ in_progress: riding, completed: ended }[status] ?? waiting} ${other.displayName}`;
}

/** The trip in words, for someone who does not have the app. */
export function describeTrip(ride, now) {
  const { vehicle, driverPosition: position } = ride;
  const minutes = ride.status === 'in_progress' && minutesToNextStop(ride);
  return [
    describeCompany(ride),
    `Car: ${[describeCar(vehicle), vehicle.plate].filter(Boolean).join(', ')}`,
    `From: ${ride.pickup.addressText}`,
    `To: ${ride.dropoff.addressText}`,
    minutes && `Expected at about ${formatClock(now + minutes * MINUTE_MS)}`,
    position &&
      `The car was at ${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} at ${formatClock(position.at)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
