import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDate, startOfDate } from '../calendar.js';
import { complianceOf } from '../compliance.js';
import { coverAt } from '../cover.js';
import { periodOf } from '../documents.js';
import { estimateFare } from '../fare.js';
import { dueThresholds } from '../reminders.js';
import { trustScoreOf } from '../trustScore.js';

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

test('the trust score stays in 0-100, equals its table, and never falls for a completed ride', () => {
  const stars = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 60, size: 'max' });
  holds(stars, upTo(120), upTo(30), upTo(2), (ratings, unrated, cancellations, lapsedTypeCount) => {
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
      lapsedTypeCount * -15,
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
      const due = dueThresholds({ daysLeft, daysLeftWhenAdded, sent });
      assert.ok(due.every((threshold) => threshold >= daysLeft));
      sent.push(...due);
    }
    assert.deepEqual(
      sent,
      [30, 14, 7, 1].filter((threshold) => threshold <= daysLeftWhenAdded),
    );
  });
});

test('cover and compliance agree with counting the days one by one', () => {
  const TYPES = ['licence', 'insurance'];
  const paper = fc.record({
    type: fc.constantFrom(...TYPES),
    status: fc.constantFrom('valid', 'valid', 'valid', 'pending', 'rejected', 'archived'),
    first: upTo(6).map((week) => (week - 3) * 10),
    length: upTo(6).map((week) => week * 10 + 9),
  });
  const zones = fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Europe/Helsinki');
  const dateOf = (day) => shiftDate('2030-03-20', { days: day });
  holds(fc.array(paper, { minLength: 4, maxLength: 9 }), zones, (papers, zone) => {
    const documents = papers.map((one) => {
      const dates = { issueDate: dateOf(one.first), expiryDate: dateOf(one.first + one.length) };
      return { ...one, ...dates, ...periodOf(dates, zone), vehicleId: null };
    });
    const counts = (day) => (one) =>
      one.status === 'valid' && one.first <= day && day <= one.first + one.length;
    let days = 0;
    while (TYPES.every((type) => papers.filter(counts(days)).some((one) => one.type === type))) {
      days++;
    }
    const now = startOfDate(dateOf(0), zone);
    assert.equal(coverAt(documents, now).limit?.expiryDate, days ? dateOf(days - 1) : undefined);
    const stateFor = (suspendedBy) => complianceOf({ suspendedBy, documents, zone }, now).state;
    assert.equal(stateFor(null), days > 31 ? 'compliant' : days ? 'expiring' : 'non_compliant');
    assert.equal(stateFor('fleet'), 'suspended');
  });
});
