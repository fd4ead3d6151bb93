import { expect } from '@playwright/test';
import { PICKUP } from '../../backend/test/support/people.js';
import { answerButton } from '../support/journeys.js';

const OPERATOR = { mode: 'fleet_operator' };
const memberRoute = (step) => `PUT /fleets/:id/members/:driverId/${step}`;

export const stories = [
  {
    name: 'a new fleet and its invite',
    routes: ['POST /fleets', 'POST /fleets/:id/invites', 'DELETE /fleets/:id/invites/:inviteId'],
    async play({ people, openPhone, write }) {
      const olive = await people.passenger();
      await people.verify(olive);
      await olive.post('/me/modes', OPERATOR);
      const phone = await openPhone(olive, { ...OPERATOR, path: '/fleet/new' });
      await phone.fillIn({ 'Fleet name': 'Sample Cars' });
      await write('POST /fleets', phone.button('Create fleet'));
      await phone.press('Invite a driver');
      const fleets = await olive.get('/fleets');
      expect(fleets).toHaveLength(1);
      const roster = () => olive.get(`/fleets/${fleets[0].id}/roster`);

      await phone.fillIn({ 'E-mail address': 'invitee@example.com' });
      await write('POST /fleets/:id/invites', phone.button('Send invite'));
      await phone.sees('Invite sent');
      expect(await roster()).toHaveLength(1);

      await phone.press('Done');
      await phone.press(/^invitee@/);
      await phone.answer('Revoke invite');
      const revoke = answerButton(phone, 'Revoke');
      await write('DELETE /fleets/:id/invites/:inviteId', revoke, { retry: false });
      await phone.sees('No drivers yet');
      expect(await roster()).toEqual([]);
    },
  },
  {
    name: 'renaming a fleet',
    routes: ['PATCH /fleets/:id'],
    async play({ people, openPhone, write }) {
      const olive = await people.operator();
      const phone = await openPhone(olive, { ...OPERATOR, path: '/fleet/compliance' });
      await phone.press('Rename fleet');
      await phone.fillIn({ 'Fleet name': 'Harbour Cars' });
      await write('PATCH /fleets/:id', phone.button('Save name'));
      await expect(phone.button('Rename fleet')).toBeVisible();
      expect((await olive.get('/fleets')).map(({ name }) => name)).toEqual(['Harbour Cars']);
    },
  },
  {
    name: 'an operator’s steps against a member',
    routes: [
      'PUT /vehicles/:id/set-offline',
      ...['suspend', 'reinstate', 'remove'].map(memberRoute),
    ],
    async play({ people, openPhone, write }) {
      const [olive, dana] = [await people.operator(), await people.driver({ online: false })];
      await olive.post('/me/modes', OPERATOR);
      await people.join(olive, dana);
      const { id: vehicleId } = await people.addVehicle(olive, { fleetId: olive.fleet.id });
      await dana.put('/me/offer', { online: true, vehicleId, location: PICKUP });
      const phone = await openPhone(olive, { ...OPERATOR, path: `/vehicles/${vehicleId}` });
      const statuses = async () => (await dana.get('/me/fleets')).map(({ status }) => status);
      async function take(route, button, verb) {
        await phone.press(button);
        await phone.fillIn({ Reason: 'Agreed with the driver.' });
        await write(route, answerButton(phone, verb), { retry: false });
        await expect(phone.getByRole('alertdialog')).toHaveCount(0);
        // After a lost reply the member's sheet stays open, to show what happened.
        await phone.keyboard.press('Escape');
      }

      await take('PUT /vehicles/:id/set-offline', /^Set Dana.* offline/, 'Set offline');
      await phone.sees('Nobody is online in it');
      expect((await dana.get('/me/offer')).online).toBe(false);

      await phone.press('Back');
      await phone.press(/^Dana Sample.*Active/);
      await take(memberRoute('suspend'), 'Suspend from fleet', 'Suspend');
      await phone.press(/^Dana Sample.*Suspended/);
      expect(await statuses()).toEqual(['suspended']);

      await take(memberRoute('reinstate'), 'Reinstate', 'Reinstate');
      await phone.press(/^Dana Sample.*Active/);
      expect(await statuses()).toEqual(['active']);

      await take(memberRoute('remove'), 'Remove from fleet', 'Remove');
      await phone.sees('No drivers yet');
      expect(await statuses()).toEqual([]);
    },
  },
  {
    name: 'joining and leaving a fleet',
    routes: ['POST /fleet-invites/accept', 'DELETE /me/fleets/:id'],
    async play({ people, openPhone, write }) {
      const dana = await people.passenger();
      const { inviteCode } = await people.invite(await people.operator(), dana);
      const phone = await openPhone(dana, { path: `/join/${inviteCode}` });
      await write('POST /fleet-invites/accept', phone.button('Join fleet'));
      await phone.press('Leave fleet Sample Cars');
      expect(await dana.get('/me/fleets')).toHaveLength(1);

      await write('DELETE /me/fleets/:id', answerButton(phone, 'Leave'), { retry: false });
      await phone.sees('You are not in a fleet');
      expect(await dana.get('/me/fleets')).toEqual([]);
    },
  },
];
