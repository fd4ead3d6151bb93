import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const stories = [
  {
    name: 'signing up and out',
    routes: [
      'POST /auth/code',
      'POST /auth/verify',
      'PATCH /me',
      'POST /me/modes',
      'POST /auth/sign-out',
    ],
    async play({ service, openPhone, write }) {
      const email = `${randomUUID()}@example.com`;
      const phone = await openPhone();
      await phone.fillIn({ 'E-mail address': email });
      await write('POST /auth/code', phone.button('Send code'));
      await phone.sees('Enter your code');
      expect(service.codes.filter(({ to }) => to === email)).toHaveLength(1);

      // A whole code sends itself, so one refusal is needed to make the button matter.
      const error = { code: 'database_unavailable', message: 'Down for a moment.' };
      await phone.route(
        '**/auth/verify',
        (call) => call.fulfill({ status: 503, json: { error } }),
        { times: 1 },
      );
      await phone.fillIn({ Code: service.lastCodeFor(email) });
      await phone.sees(error.message);
      await write('POST /auth/verify', phone.button('Sign in'));

      await phone.fillIn({ 'Your name': 'Nia Newcomer' });
      const token = await phone.evaluate(() => localStorage['session-token']);
      const me = () =>
        phone.request.get('/api/me', { headers: { Authorization: `Bearer ${token}` } });
      await write('PATCH /me', phone.button('Continue'));
      await phone.press('Mode: Passenger');
      await write('POST /me/modes', phone.button('Add Driver mode'));
      await phone.press('Back');
      await expect(phone.button('Mode: Driver')).toBeVisible();
      expect((await (await me()).json()).data).toMatchObject({
        displayName: 'Nia Newcomer',
        modes: ['passenger', 'driver'],
      });

      await phone.openTab('Account');
      await phone.press('Sign out');
      const agree = phone.getByRole('alertdialog').getByRole('button', { name: 'Sign out' });
      await write('POST /auth/sign-out', agree, { retry: false, tries: 1 });
      await expect(phone.field('E-mail address')).toBeVisible();
      expect((await me()).status()).toBe(401);
    },
  },
];
