import { expect } from '@playwright/test';
import { answerButton } from '../support/journeys.js';

const AUDITED_AS = {
  contact: 'contact_change',
  role: 'role_change',
  suspend: 'suspend',
  reinstate: 'reinstate',
  erase: 'erasure',
};
const routeOf = (step) => `PUT /users/:id/${step}`;

export const stories = [
  {
    name: 'an admin’s steps on an account',
    routes: Object.keys(AUDITED_AS).map(routeOf),
    async play({ people, openPhone, write }) {
      const [pat, admin] = [await people.passenger(), await people.admin()];
      const phone = await openPhone(admin, { path: `/users/${pat.id}` });
      async function confirm(step, verb, outcome) {
        await phone.fillIn({ Reason: 'Agreed with the account holder.' });
        await write(routeOf(step), answerButton(phone, verb), { retry: false });
        await expect(phone.getByRole('alertdialog')).toHaveCount(0);
        await phone.sees(outcome);
        await phone.seesNo('could not be reached');
        const filter = `targetId=${pat.id}&action=${AUDITED_AS[step]}`;
        expect(await admin.get(`/audit-entries?${filter}`)).toHaveLength(1);
      }

      const contact = `moved-${pat.id.slice(0, 8)}@example.com`;
      await phone.press('Change contact');
      await phone.fillIn({ 'New e-mail or phone number': contact, 'Type it again': pat.contact });
      await phone.answer('Move');
      await phone.sees('The two do not match.');
      await phone.fillIn({ 'Type it again': contact.toUpperCase() });
      await confirm('contact', 'Move', contact);

      await phone.press('Change role');
      await phone.choose('Reviewer');
      await confirm('role', 'Change', /^Reviewer$/);
      await phone.press('Suspend account');
      await confirm('suspend', 'Suspend', 'Why it is suspended');
      await phone.press('Reinstate account');
      await confirm('reinstate', 'Reinstate', /^Active$/);

      await (await people.signIn(contact)).post('/me/deletion-request');
      await phone.reload();
      await phone.press('Erase account');
      await confirm('erase', 'Erase', 'Erased account');
    },
  },
  {
    name: 'closing one’s own account',
    routes: ['POST /auth/sign-out-others', 'POST /me/deletion-request'],
    async play({ people, openPhone, write }) {
      const pat = await people.passenger();
      const lostPhone = await people.signIn(pat.contact);
      const phone = await openPhone(pat, { path: '/account' });
      const ask = () => phone.press('Sign out other devices');
      await ask();
      await write('POST /auth/sign-out-others', answerButton(phone, 'Sign out'), {
        retry: () => ask().then(() => phone.answer('Sign out')),
      });
      await phone.sees('Other devices are signed out');
      expect((await lostPhone.call('GET', '/me')).status).toBe(401);

      await phone.press('Your data');
      await phone.press('Request deletion');
      await write('POST /me/deletion-request', answerButton(phone, 'Delete'), { retry: false });
      await phone.sees('Your data will be erased by');
      expect((await pat.get('/me')).status).toBe('deletion_requested');
    },
  },
];
