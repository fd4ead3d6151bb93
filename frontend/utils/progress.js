import { firstNameOf } from '@ride/common/accounts.js';
import { greatCircleKm, travelMinutes } from '@ride/common/geo.js';
import { MINUTE_MS } from '@ride/common/limits.js';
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

/** What is happening and what comes next, as `{title, hint}` for whoever is looking. */
export function describeProgress(ride, now) {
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
      arrived: [`Wait for ${firstNameOf(ride.passenger)}`, waited],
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

/** The trip in words, for someone who does not have the app. */
export function describeTrip(ride, now) {
  const { driver, passenger, vehicle, driverPosition: position } = ride;
  const minutes = ride.status === 'in_progress' && minutesToNextStop(ride);
  return [
    ride.role === 'passenger'
      ? `I am riding with ${driver.displayName}`
      : `I am driving ${passenger.displayName}`,
    `Car: ${describeCar(vehicle)}, ${vehicle.plate}`,
    `From: ${ride.pickup.addressText}`,
    `To: ${ride.dropoff.addressText}`,
    minutes && `Expected at about ${formatClock(now + minutes * MINUTE_MS)}`,
    position &&
      `The car was at ${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} at ${formatClock(position.at)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
