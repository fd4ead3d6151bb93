import { expect } from '@playwright/test';
import { TOWNS } from '../support/rides.js';

export const stories = [
  {
    name: 'saved places',
    routes: ['POST /saved-places', 'PATCH /saved-places/:id', 'DELETE /saved-places/:id'],
    async play({ people, openPhone, write }) {
      const pat = await people.passenger();
      const location = TOWNS.york.pickup;
      for (const label of ['Gym', 'Pool']) await pat.post('/saved-places', { label, location });
      const phone = await openPhone(pat, { path: '/places', location });
      async function expectSaved(...labels) {
        await expect(phone.button(/^Rename /)).toHaveCount(labels.length);
        await expect(phone.button(/^Rename /).first()).toHaveAccessibleName(`Rename ${labels[0]}`);
        expect((await pat.get('/saved-places')).map(({ label }) => label)).toEqual(labels);
      }

      await write('DELETE /saved-places/:id', phone.button('Delete Gym'), { retry: false });
      await expectSaved('Pool');
      await write('POST /saved-places', phone.button('Undo'), {
        retry: () => phone.press('Try again'),
      });
      await expectSaved('Gym', 'Pool');

      await phone.press('Rename Gym');
      await phone.fillIn({ Label: 'Club' });
      await write('PATCH /saved-places/:id', phone.button('Save'));
      await expectSaved('Club', 'Pool');

      await phone.press('Add a place');
      await phone.press('Set on the map');
      await phone.press('Use this spot');
      await phone.press('Work');
      await write('POST /saved-places', phone.button('Save'));
      await expectSaved('Club', 'Pool', 'Work');
    },
  },
];
