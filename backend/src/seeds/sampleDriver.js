import { PIN_DIGITS } from '#common/limits.js';
import { isLive, isMatched } from '#common/rideSteps.js';

// How many beats each stage lasts, whatever the distance.
const BEATS = { requested: 3, accepted: 15, arrived: 5, in_progress: 30 };
const IDLE_REPORT_BEATS = 4;
const CIRCUIT_DEGREES = 0.0015;
const CIRCUIT_BEATS = 240;
const HOMEWARD_SHARE = 0.8;

const PIN = new RegExp(`(?<!\\d)\\d(?:[ -]?\\d){${PIN_DIGITS - 1}}(?!\\d)`);
const ANSWERS = {
  accepted: 'Thanks, I am on my way.',
  arrived: 'No problem, I am at the pickup.',
  in_progress: 'Of course. Not long to go now.',
};
const ASK_FOR_PIN = 'I am here. Please send me your PIN in a message and we can set off.';

const towards = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** A driver who works by themselves. Call `beat` steadily, and `wake` on each push to them. */
export function createSampleDriver(phone, { home, fares }, beats) {
  let position = home;
  let hasNews = false;
  let job = null;

  async function moveTo(point) {
    position = point;
    const { tracking } = await phone.put('/me/position', position);
    if (tracking) return;
    const { vehicleId } = phone.offer;
    await phone.put('/me/offer', { online: true, vehicleId, ...fares, location: position });
  }

  function cruise() {
    const angle = (beats / CIRCUIT_BEATS) * 2 * Math.PI + home.lng * 1000;
    const onCircuit = {
      lat: home.lat + Math.sin(angle) * CIRCUIT_DEGREES,
      lng: home.lng + Math.cos(angle) * CIRCUIT_DEGREES,
    };
    return moveTo(towards(position, onCircuit, HOMEWARD_SHARE));
  }

  const say = (text) => phone.post(`/rides/${job.id}/messages`, { text });
  const take = (step, body) => phone.put(`/rides/${job.id}/${step}`, body);

  async function readMessages(ride) {
    const unread = (await phone.get(`/rides/${ride.id}/messages?limit=100`))
      .filter(({ senderId }) => senderId !== phone.id)
      .slice(job.messagesRead);
    if (!unread.length) return;
    job.messagesRead += unread.length;

    const needsPin = ride.pinRequired && ride.status !== 'in_progress';
    const told = needsPin && unread.map(({ text }) => text.match(PIN)?.[0]).findLast(Boolean);
    if (told) job.pin = told.replace(/\D/g, '');
    if (!needsPin || ride.status !== 'arrived') await say(ANSWERS[ride.status]);
    else if (!told) await say(ASK_FOR_PIN);
  }

  async function startWithPin() {
    const { pin } = job;
    job.pin = null;
    if (!pin) return;
    await take('start', { pin }).catch((refusal) => {
      if (refusal.code !== 'wrong_pin') throw refusal;
      return say('That PIN did not work. Could you check it and send it again?');
    });
  }

  async function driveTo(place, beatsLeft) {
    await moveTo(towards(position, place, 1 / (beatsLeft + 1)));
    return beatsLeft === 0;
  }

  const STAGES = {
    requested: (ride, beatsLeft) => beatsLeft === 0 && take('accept'),
    async accepted(ride, beatsLeft) {
      if (!(await driveTo(ride.pickup, beatsLeft))) return;
      await take('arrive');
      if (ride.pinRequired && !job.pin) await say(ASK_FOR_PIN);
    },
    async arrived(ride, beatsLeft) {
      await moveTo(position);
      if (ride.pinRequired) await startWithPin();
      else if (beatsLeft === 0) await take('start');
    },
    async in_progress(ride, beatsLeft) {
      if (await driveTo(ride.dropoff, beatsLeft)) await take('complete');
    },
  };

  async function work(ride) {
    if (job?.id !== ride.id) job = { id: ride.id, messagesRead: 0 };
    if (job.status !== ride.status) Object.assign(job, { status: ride.status, since: beats - 1 });
    if (isMatched(ride)) await readMessages(ride);
    await STAGES[ride.status](ride, Math.max(0, job.since + BEATS[ride.status] - beats));
  }

  return {
    wake: () => (hasNews = true),
    goOnline: cruise,
    async beat() {
      beats += 1;
      if (!job && !hasNews) return beats % IDLE_REPORT_BEATS === 0 && cruise();
      hasNews = false;
      // A ride can end while the list is being read.
      const rides = (await phone.get('/rides?role=driver&live=true')).filter(isLive);
      if (rides.length) await work(rides.find(isMatched) ?? rides.at(-1));
      else job = null;
    },
  };
}
