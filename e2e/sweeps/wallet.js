import { expect } from '@playwright/test';
import { PHOTO } from '../../backend/test/support/people.js';
import { answerButton, fillInDocument, sendWithoutPhotos } from '../support/journeys.js';

const [ADD, UPLOAD] = ['POST /documents', 'POST /documents/:id/files'];

export const stories = [
  {
    name: 'a driver’s identity and vehicle',
    routes: [
      'POST /verifications',
      'POST /vehicles',
      'PATCH /vehicles/:id',
      'DELETE /vehicles/:id',
    ],
    async play({ people, openPhone, write }) {
      const dana = await people.passenger();
      await dana.post('/me/modes', { mode: 'driver' });
      const phone = await openPhone(dana, { mode: 'driver', path: '/identity/submit' });
      await phone.fillIn({ 'Legal name': 'Dana Sample', 'Date of birth': '1985-03-12' });
      await phone.press('Continue');
      await phone.givePhotos('Gallery', PHOTO);
      await phone.press('Use photo');
      await phone.givePhotos('Camera', PHOTO);
      await write('POST /verifications', phone.button(/^(Submit|Try again)$/));
      await phone.sees('What you sent');
      const { events } = await dana.get('/me/verification');
      expect(events.filter(({ kind }) => kind === 'submitted')).toHaveLength(1);

      await phone.press('Back');
      await phone.press(/^Vehicles/);
      await phone.press('Add a vehicle');
      await phone.fillIn({ Make: 'Kia', Model: 'Niro', Colour: 'Blue', Plate: 'LM19 WOZ' });
      await write('POST /vehicles', phone.button('Save vehicle'));
      await phone.press('Open LM19 WOZ');
      expect(await dana.get('/vehicles')).toHaveLength(1);

      await phone.press('Correct its details');
      await phone.fillIn({ Colour: 'Green' });
      await write('PATCH /vehicles/:id', phone.button('Save'));
      await phone.sees('Green Kia Niro');

      await phone.press('Remove LM19 WOZ');
      await write('DELETE /vehicles/:id', answerButton(phone, 'Remove'), { retry: false });
      await phone.seesNo('LM19 WOZ');
      expect(await dana.get('/vehicles')).toEqual([]);
    },
  },
  {
    name: 'a wallet',
    routes: [ADD, UPLOAD, 'PUT /documents/:id', 'PUT /documents/:id/archive'],
    async play({ people, service, openPhone, write }) {
      const dana = await people.passenger();
      const phone = await openPhone(dana, { path: '/wallet' });
      const send = phone.button(/^(Send for review|Try again)$/);
      const row = (issuer) => phone.button(new RegExp(`^${issuer}.*Pending review`));
      async function fillIn(Issuer) {
        await phone.press('Add document');
        await fillInDocument(phone, service, { type: 'Licence', Issuer });
      }

      await fillIn('First');
      await write(ADD, send, { also: [UPLOAD] });
      await expect(row('First')).toBeVisible();

      await fillIn('Second');
      await write(UPLOAD, send, { also: [ADD], retry: false });
      await expect(row('Second')).toBeVisible();

      await fillIn('Thrid');
      await sendWithoutPhotos(phone);
      await phone.fillIn({ Issuer: 'Third' });
      await write('PUT /documents/:id', send, { also: [UPLOAD] });

      await phone.tapOn(row('Third'));
      await phone.press('Archive');
      await write('PUT /documents/:id/archive', answerButton(phone, 'Archive'), { retry: false });
      await phone.sees(/^Archived$/);
      const held = await dana.get('/documents');
      expect(held.map(({ issuer, status, fileKeys }) => [issuer, status, fileKeys.length])).toEqual(
        [
          ['Third', 'archived', 1],
          ['Second', 'pending', 1],
          ['First', 'pending', 1],
        ],
      );
    },
  },
];
