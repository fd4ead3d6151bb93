import { expect } from '@playwright/test';
import { driving, meet, saveGym, seesHeading, switchNamed, tripIn } from '../support/rides.js';

// The screen finds out by itself what happened, and the control is gone or has changed.
const SETTLES = { retry: false };

const inPanel = (phone, name) =>
  phone
    .getByRole('dialog')
    .or(phone.getByRole('alertdialog'))
    .last()
    .getByRole('button', { name, exact: true });

const statusesOf = async (person) => (await person.get('/rides')).map(({ status }) => status);

export const stories = [
  {
    name: 'a driver’s shift',
    routes: [
      'PUT /me/offer',
      'PUT /me/portrait',
      'PUT /rides/:id/decline',
      'PUT /rides/:id/accept',
      'PUT /rides/:id/arrive',
      'PUT /rides/:id/start',
      'PUT /rides/:id/complete',
      'PUT /blocked-passengers/:passengerId',
      'DELETE /blocked-passengers/:passengerId',
    ],
    async play({ people, openPhone, write }) {
      const { town, dana, pat } = await meet(people, null, { driver: { online: false } });
      const phone = await openPhone(dana, driving(town.pickup));

      await write('PUT /me/offer', switchNamed(phone, 'Online'), SETTLES);
      await phone.sees('You are online');
      await write('PUT /me/portrait', phone.button('Show my photo'), SETTLES);
      await phone.seesNo('Let passengers check your face?');
      expect((await dana.get('/me')).showsPortrait).toBe(true);

      await people.ride(pat, dana, 'requested', tripIn(town));
      await write('PUT /rides/:id/decline', phone.button('Decline'), SETTLES);
      await expect(phone.button('Decline')).toHaveCount(0);
      await people.ride(pat, dana, 'requested', tripIn(town));

      for (const [step, label, heading, status] of [
        ['accept', 'Accept', 'Drive to the pickup', 'accepted'],
        ['arrive', 'I have arrived', 'Wait for Pat', 'arrived'],
        ['start', 'Start ride', 'Drive to the drop-off', 'in_progress'],
      ]) {
        await write(`PUT /rides/:id/${step}`, phone.button(label), SETTLES);
        await seesHeading(phone, heading);
        expect(await statusesOf(pat)).toEqual([status, 'declined']);
      }
      await phone.press('Complete ride');
      await write('PUT /rides/:id/complete', inPanel(phone, 'Complete ride'), SETTLES);
      await seesHeading(phone, /^Collect/);
      expect(await statusesOf(pat)).toEqual(['completed', 'declined']);

      await phone.press('Block this passenger');
      await write('PUT /blocked-passengers/:passengerId', inPanel(phone, 'Block'), SETTLES);
      expect(await dana.get('/blocked-passengers')).toHaveLength(1);
      await write(
        'DELETE /blocked-passengers/:passengerId',
        phone.button('Unblock this passenger'),
        SETTLES,
      );
      await expect(phone.button('Block this passenger')).toBeVisible();
      expect(await dana.get('/blocked-passengers')).toEqual([]);
    },
  },
  {
    name: 'a passenger’s rides',
    routes: [
      'POST /rides',
      'PUT /rides/:id/cancel',
      'POST /rides/:id/messages',
      'PUT /trusted-drivers/:driverId',
      'DELETE /trusted-drivers/:driverId',
      'POST /rides/:id/rating',
      'PUT /blocked-drivers/:driverId',
      'DELETE /blocked-drivers/:driverId',
      'POST /rides/:id/reports',
    ],
    async play({ people, openPhone, write }) {
      const { town, dana, pat } = await meet(people);
      await saveGym(pat, town.dropoff);
      const phone = await openPhone(pat, { location: town.pickup });
      async function book(from) {
        await phone.press(from);
        await phone.press('Choose Dana S.');
        await write('POST /rides', phone.button(/^Book for/), SETTLES);
        await seesHeading(phone, 'Waiting for Dana S.');
      }

      await book('Gym');
      await write('PUT /rides/:id/cancel', phone.button('Cancel request'), SETTLES);
      await phone.sees('You cancelled');
      await book('Book again');
      expect(await statusesOf(pat)).toEqual(['requested', 'cancelled']);

      const ride = `/rides/${(await pat.get('/rides'))[0].id}`;
      await dana.put(`${ride}/accept`);
      await phone.press('Message your driver');
      await write('POST /rides/:id/messages', phone.button('Coming now'), SETTLES);
      await expect(phone.text(/^Sent \d/)).toHaveCount(1);
      await expect(phone.button('Discard')).toHaveCount(0);
      expect(await dana.get(`${ride}/messages`)).toHaveLength(1);
      await phone.goBack();
      for (const step of ['arrive', 'start', 'complete']) await dana.put(`${ride}/${step}`);

      const trust = switchNamed(phone, 'Trust this driver');
      await write('PUT /trusted-drivers/:driverId', trust, SETTLES);
      await expect(trust).toBeChecked();
      expect((await pat.get(ride)).trusted).toBe(true);
      await write('DELETE /trusted-drivers/:driverId', trust, SETTLES);
      await expect(trust).not.toBeChecked();
      await phone.choose('4 stars');
      await write('POST /rides/:id/rating', phone.button('Submit rating'), SETTLES);
      await phone.sees(/^Your rating/);
      expect(await pat.get(ride)).toMatchObject({ rating: 4, trusted: false });

      await phone.press('Block this driver');
      await write('PUT /blocked-drivers/:driverId', inPanel(phone, 'Block'), SETTLES);
      expect(await pat.get('/blocked-drivers')).toHaveLength(1);
      await write(
        'DELETE /blocked-drivers/:driverId',
        phone.button('Unblock this driver'),
        SETTLES,
      );
      await expect(phone.button('Block this driver')).toBeVisible();
      expect(await pat.get('/blocked-drivers')).toEqual([]);

      await phone.press(/^Report a problem/);
      await phone.choose(/^Fare/);
      await phone.fillIn({ 'What happened?': 'Asked for more than the fare' });
      await write('POST /rides/:id/reports', phone.button('Send report'));
      await phone.sees('Your reports');
      expect(await pat.get(`${ride}/reports`)).toHaveLength(1);
    },
  },
  {
    name: 'sharing a ride',
    routes: ['POST /rides/:id/follow-link', 'DELETE /rides/:id/follow-link'],
    async play({ people, openPhone, write }) {
      const { pat, ride } = await meet(people, 'in_progress');
      const phone = await openPhone(pat, { permissions: ['clipboard-write'] });
      const isShared = async () => (await pat.get(`/rides/${ride.id}`)).hasFollowLink;

      await phone.press('Safety');
      await write('POST /rides/:id/follow-link', inPanel(phone, /^Share trip/));
      await phone.sees('Trip details copied');
      expect(await isShared()).toBe(true);
      await write('DELETE /rides/:id/follow-link', inPanel(phone, /^Stop sharing/), SETTLES);
      await phone.seesNo('Stop sharing');
      expect(await isShared()).toBe(false);
    },
  },
  {
    name: 'closing a report',
    routes: ['PUT /reports/:id/close'],
    async play({ people, openPhone, write }) {
      const { pat, ride } = await meet(people, 'completed');
      const reports = `/rides/${ride.id}/reports`;
      const { id } = await pat.post(reports, { kind: 'fare', text: 'Asked for more' });
      const phone = await openPhone(await people.admin(), { path: `/reports/${id}` });
      const reason = 'The driver will refund you.';

      await phone.press('Answer and close');
      await phone.fillIn({ Answer: reason });
      await write('PUT /reports/:id/close', inPanel(phone, 'Close report'));
      await phone.sees('Report closed');
      expect(await pat.get(reports)).toMatchObject([{ status: 'closed', reason }]);
    },
  },
];
