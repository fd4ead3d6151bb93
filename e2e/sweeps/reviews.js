import { expect } from '@playwright/test';

export const stories = [
  {
    name: 'deciding and revoking',
    routes: ['PUT /reviews/:id/decide', 'PUT /reviews/:id/revoke'],
    async play({ people, openPhone, write }) {
      const dana = await people.passenger({ displayName: 'Dana Decided' });
      const { id } = await people.addDocument(dana, { outcome: null });
      const changes = async () =>
        (await dana.get(`/documents/${id}`)).events
          .map(({ toStatus }) => toStatus)
          .filter((status) => status !== 'pending');
      const phone = await openPhone(await people.staff(), {
        mode: 'staff',
        path: `/reviews/${id}`,
      });

      await phone.press('Approve');
      await phone.press('All matches');
      await write('PUT /reviews/:id/decide', phone.button('Submit approval'), { retry: false });
      await phone.sees(/^Licence approved|^It is already approved/);
      expect(await changes()).toEqual(['valid']);

      await phone.goto(`/reviews/${id}`);
      await phone.press('Revoke approval');
      await phone.fillIn({ Reason: 'The licence was forged.' });
      await write('PUT /reviews/:id/revoke', phone.button('Revoke'), { retry: false });
      await phone.sees(/^Revoked \w/);
      await expect(phone.button('Revoke approval')).toHaveCount(0);
      expect(await changes()).toEqual(['valid', 'rejected']);
    },
  },
];
