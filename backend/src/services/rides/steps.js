import { PIN_TRIES } from '#common/limits.js';
import { CANCEL_REASONS, canTakeStep, noShowObstacle } from '#common/rideSteps.js';
import { countOf, foldText } from '#common/text.js';
import { presentRide, roleIn } from '../../presenters/rides.js';
import { invalidField, problem } from '../../errors.js';
import { updateRow } from '../../database/rows.js';
import { recordCover } from '../cover/storedCover.js';
import { requireActive } from '../work/users.js';
import { addBlock } from './blocks.js';
import { enforceDeadline } from './deadlines.js';
import { lockRide } from './records.js';
import { reportFeelingUnsafe } from './reporting.js';
import { applyStep, declineWaiting } from './transitions.js';
import { actOnPosition, arrivalOf, checkDropoff } from './whereabouts.js';

const STATUS_PHRASES = {
  requested: 'is waiting for an answer',
  accepted: 'has been accepted',
  arrived: 'is waiting to start',
  in_progress: 'is in progress',
  completed: 'is already completed',
  cancelled: 'has been cancelled',
  declined: 'was declined or ran out of time',
};

const illegalStep = (step, actor, ride) =>
  problem('illegal_step', {
    message: `This ride ${STATUS_PHRASES[ride.status]}, so the ${actor} cannot ${step} now.`,
    status: ride.status,
  });

/** Applies what time has already decided, so that no step ever waits for a job. */
async function catchUp(unit, ride) {
  const current = await enforceDeadline(unit, ride);
  if (current.covered) return current;
  return applyStep(unit, current, { step: 'cancel', actor: 'server', reason: 'cover_lapsed' });
}

const codeOf = (reason = '') => foldText(reason).replaceAll(' ', '_');

/** A reason is one of the actor's codes, or their own words, which stay off the permanent event. */
function readCancellation(unit, ride, actor, { reason, note }) {
  if (!reason && actor === 'driver') throw invalidField('reason', 'Give a reason for cancelling.');
  if (!reason) return { note };
  const code = codeOf(reason);
  if (!Object.hasOwn(CANCEL_REASONS[actor], code)) {
    return { reason: 'other', note: [reason, note].filter(Boolean).join('\n') };
  }
  const obstacle =
    code === 'no_show' && noShowObstacle(presentRide(ride, unit.user.id, unit.now), unit.now);
  if (obstacle) throw problem('no_show_too_soon', { message: obstacle });
  return { reason: code, note };
}

async function countWrongPin(unit, ride) {
  const wrongPins = ride.wrongPins + 1;
  await updateRow(unit.db, 'rides', ride.id, { wrongPins });
  if (wrongPins < PIN_TRIES) {
    const message = `That PIN is wrong. ${countOf(PIN_TRIES - wrongPins, 'attempt')} left.`;
    return problem('wrong_pin', { message, field: 'pin' });
  }
  // Guessing at a PIN that was added is a driver's try at starting without the passenger.
  const actor = ride.pinAdded ? 'driver' : 'server';
  await applyStep(unit, ride, { step: 'cancel', actor, reason: 'wrong_pins' });
  return problem('too_many_pins');
}

async function accept(unit, ride, taken) {
  const accepted = await applyStep(unit, ride, taken);
  await recordCover(unit, ride);
  if (ride.hasRivals) await declineWaiting(unit, ride.driverId, 'driver_busy');
  return accepted;
}

const arrive = (unit, ride, taken) =>
  applyStep(unit, ride, { ...taken, ...arrivalOf(ride, unit.now) });

async function start(unit, found, taken, { pin }) {
  // The position that proves an arrival can have come with the driver's offer.
  const ride = await actOnPosition(unit, found);
  if (ride.pin && !pin) throw invalidField('pin', 'Ask the passenger for their PIN.');
  if (ride.pin && pin !== ride.pin) return countWrongPin(unit, ride);
  await recordCover(unit, ride);
  return applyStep(unit, ride, taken);
}

/** "Felt unsafe" also blocks the passenger and files a report. */
async function end(unit, ride, ending) {
  if (ending.reason !== 'felt_unsafe') return applyStep(unit, ride, ending);
  await addBlock(unit, ride);
  await reportFeelingUnsafe(unit, ride, ending.note);
  return applyStep(unit, { ...ride, passengerBlocked: true }, ending);
}

const cancel = (unit, ride, taken, input) =>
  end(unit, ride, { ...taken, ...readCancellation(unit, ride, taken.actor, input) });

async function complete(unit, ride, taken, { reason, note }) {
  if (taken.actor === 'passenger') return applyStep(unit, ride, taken);
  const why = codeOf(reason) === 'felt_unsafe' && { reason: 'felt_unsafe', note };
  const completed = await end(unit, ride, { ...taken, ...why });
  await checkDropoff(unit, completed);
  return completed;
}

const STEPS = { accept, decline: applyStep, arrive, start, cancel, complete };

// Refusals are returned rather than thrown where a deadline or a wrong PIN has to be kept.
export const takeStep = (step) => async (unit, input) => {
  const ride = await catchUp(unit, await lockRide(unit, input.id));
  const { user, now } = unit;
  const actor = roleIn(ride, user.id);
  const latest = ride.events.at(-1);
  if (latest.step === step && latest.actor === actor) return presentRide(ride, user.id, now);
  if (!canTakeStep(step, actor, ride.status)) {
    // A suspended person is let through only to complete their ride.
    requireActive(user);
    return illegalStep(step, actor, ride);
  }
  const outcome = await STEPS[step](unit, ride, { step, actor }, input);
  return outcome instanceof Error ? outcome : presentRide(outcome, user.id, now);
};
