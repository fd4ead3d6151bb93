import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDate, startOfDate } from '../calendar.js';
import { complianceOf } from '../compliance.js';
import { periodAfterMove, periodOf } from '../documents.js';
import { estimateFare, formatMoney } from '../fare.js';
import { travelMinutes } from '../geo.js';
import { daysToNextThreshold, dueThresholds } from '../reminders.js';
import { trustScoreOf } from '../trustScore.js';
import { coverIn, openWallet, outlookOf } from '../wallet.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 200 });
const upTo = (max) => fc.noBias(fc.nat(max));

test('a fare is exact decimal arithmetic, rounded half up once', () => {
  assert.equal(estimateFare({ baseFare: '2.00', farePerKm: '1.35' }, 1), '3.76');
  holds(upTo(2000), upTo(50_000), upTo(500), (pence, rate, tenthsOfKm) => {
    const millionths = pence * 10_000 + rate * tenthsOfKm * 13;
    const rates = { baseFare: (pence / 100).toFixed(2), farePerKm: (rate / 10_000).toFixed(4) };
    const expected = (Math.floor((millionths + 5000) / 10_000) / 100).toFixed(2);
    assert.equal(estimateFare(rates, tenthsOfKm / 10), expected);
  });
});

test('money has thousands separators, and loses no digit', () => {
  assert.equal(formatMoney('1234567.5', 'GBP'), '£1,234,567.50');
  holds(upTo(2 ** 31), (cents) => {
    const expected = (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
    assert.equal(formatMoney((cents / 100).toFixed(2), 'USD'), expected);
  });
});

test('an estimate speeds up with distance, and a longer trip never takes less time', () => {
  const roadKm = [0, 5, 20, 110];
  assert.deepEqual(
    roadKm.map((km) => travelMinutes(km / 1.3)),
    [1, 10, 26, 86],
  );
  // Newport to Heathrow.
  assert.equal(travelMinutes(175), 165);
  holds(
    upTo(5000),
    upTo(100),
    (tenths, more) => travelMinutes((tenths + more) / 10) >= travelMinutes(tenths / 10),
  );
});

test('the trust score stays in 0-100, equals its table, and never falls for a completed ride', () => {
  const stars = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 60, size: 'max' });
  holds(stars, upTo(120), upTo(30), upTo(5), (ratings, unrated, cancellations, lapsedTypeCount) => {
    const ratingSum = ratings.reduce((sum, one) => sum + one, 0);
    const after = (ridesCompleted) =>
      trustScoreOf({
        ridesCompleted,
        ridesAccepted: ridesCompleted + cancellations,
        ratingCount: ratings.length,
        ratingSum,
        cancellations,
        lapsedTypeCount,
      });
    const rides = ratings.length + unrated;
    const { score, factors } = after(rides);
    const padding = Math.max(0, 20 - ratings.length);
    const expected = [
      rides < 5 ? 0 : Math.min(15, rides * 0.15),
      Math.max(-30, ((ratingSum + 4 * padding) / (ratings.length + padding) - 4) * 15),
      Math.max(-30, lapsedTypeCount * -15),
      Math.max(-30, (cancellations / Math.max(20, rides + cancellations)) * -60),
    ];
    factors.forEach(({ name, contribution }, index) =>
      assert.ok(Math.abs(contribution - expected[index]) < 0.0501, name),
    );
    const tenths = factors.reduce((sum, row) => sum + Math.round(row.contribution * 10), 700);
    assert.equal(score, Math.min(100, Math.max(0, Math.round(tenths / 10))));
    assert.ok(after(rides + 1).score >= score);
  });
});

test('the trust score never falls for being new', () => {
  const clean = { ratingCount: 0, ratingSum: 0, cancellations: 0, lapsedTypeCount: 0 };
  for (let rides = 0; rides < 5; rides++) {
    assert.equal(trustScoreOf({ ...clean, ridesCompleted: rides, ridesAccepted: rides }).score, 70);
  }
});

test('whichever days the job runs on, each threshold still ahead is recorded once and never early', () => {
  holds(upTo(45), fc.uniqueArray(upTo(45)), (daysLeftWhenAdded, days) => {
    const sent = [];
    const runs = [...days, 0].filter((day) => day <= daysLeftWhenAdded).sort((a, b) => b - a);
    for (const daysLeft of runs) {
      const due = dueThresholds({ daysLeft, daysLeftWhenAdded }).filter(
        (one) => !sent.includes(one),
      );
      const next = [30, 14, 7, 1].find((threshold) => threshold < daysLeft) ?? -Infinity;
      assert.equal(daysToNextThreshold(daysLeft), daysLeft - next);
      assert.ok(due.every((threshold) => threshold >= daysLeft));
      sent.push(...due);
    }
    assert.deepEqual(
      sent,
      [30, 14, 7, 1].filter((threshold) => threshold <= daysLeftWhenAdded),
    );
  });
});

const zones = fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Europe/Helsinki');
const dateOf = (day) => shiftDate('2030-03-20', { days: day });
const TYPES = ['licence', 'insurance'];

/** A driver's paper, by default an approved any-car policy, from day `first` to day `last`. */
function paperOf({ first = -9, last, zone = 'UTC', status = 'valid', ...fields }) {
  const dates = { issueDate: dateOf(first), expiryDate: dateOf(last) };
  const approvedAt = status === 'valid' ? new Date(0) : null;
  const held = { type: 'insurance', ownerId: 'driver', hasPhotos: true, status, approvedAt };
  return { ...held, ...dates, ...periodOf(dates, zone), ...fields };
}

const walletOf = (documents, { zone = 'UTC', now = startOfDate(dateOf(0), zone), vehicles = [] }) =>
  openWallet({ holderId: 'driver', requiredTypes: TYPES, documents, vehicles, zone, now });

test('cover and compliance agree with counting the days one by one', () => {
  const paper = fc
    .tuple(
      fc.constantFrom(...TYPES),
      fc.constantFrom('valid', 'valid', 'valid', 'pending', 'rejected', 'archived'),
      upTo(6).map((tens) => (tens - 3) * 10),
      upTo(6),
    )
    .map(([type, status, first, tens]) => ({ type, status, first, last: first + tens * 10 + 9 }));
  holds(fc.array(paper, { minLength: 4, maxLength: 9 }), zones, (papers, zone) => {
    const counts = (day) => (one) => one.status === 'valid' && one.first <= day && day <= one.last;
    let days = 0;
    while (TYPES.every((type) => papers.filter(counts(days)).some((one) => one.type === type))) {
      days++;
    }
    const wallet = walletOf(
      papers.map((one) => paperOf({ ...one, zone })),
      { zone },
    );
    assert.equal(coverIn(wallet, null).limit?.expiryDate, days ? dateOf(days - 1) : undefined);
    assert.equal(
      complianceOf({ verificationStatus: 'approved' }, wallet).state,
      days > 31 ? 'compliant' : days ? 'expiring' : 'non_compliant',
    );
  });
});

test('whatever zones are visited, consecutive papers leave no gap and cover never ends later', () => {
  holds(zones, zones, fc.array(zones), upTo(47), (home, renewedIn, visited, hour) => {
    const travel = (paper) =>
      visited.reduce((one, zone) => ({ ...one, ...periodAfterMove(one, zone) }), paper);
    const renewal = paperOf({ first: 1, last: 9, zone: renewedIn });
    const papers = [
      paperOf({ type: 'licence', last: 99 }),
      paperOf({ last: 0, zone: home }),
      renewal,
    ];
    const now = new Date(`${dateOf(0)}T00:30Z`);
    now.setUTCHours(hour);
    const { covered, limit } = coverIn(walletOf(papers.map(travel), { now }), null);
    assert.ok(covered && limit.endsAt <= renewal.endsAt);
  });
});

test('the outlook names the cars that will lose cover, the renewal and the gap before it', () => {
  const vehicles = ['a', 'b'].map((id) => ({ id, ownerId: 'driver' }));
  const anyCar = paperOf({ last: 5 });
  const late = paperOf({ vehicleId: 'b', first: 9, last: 99, status: 'pending' });
  const papers = [anyCar, paperOf({ vehicleId: 'a', first: 6, last: 99 }), late];
  assert.deepEqual(outlookOf(walletOf(papers, { vehicles }), anyCar), {
    superseded: false,
    losing: [vehicles[1]],
    renewal: late,
    gap: { from: dateOf(6), to: dateOf(8) },
  });
});
