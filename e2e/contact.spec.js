import { expect, test } from './support/fixtures.js';

const REFUSAL = /^Enter an e-mail address/;

test('an error about a contact goes once its kind or country changes', async ({
  openPhone,
  people,
}) => {
  const office = await openPhone(await people.operator(), { mode: 'fleet_operator' });
  await office.press('Invite a driver');

  for (const [phone, send] of [
    [office, 'Send invite'],
    [await openPhone(), 'Send code'],
  ]) {
    await phone.fillIn({ 'E-mail address': 'not an address' });
    await phone.press(send);
    await phone.sees(REFUSAL);
    await phone.choose('Phone');
    await expect(phone.field('Phone number')).not.toHaveAttribute('aria-invalid', 'true');

    await phone.fillIn({ 'Phone number': '12' });
    await phone.press(send);
    await phone.sees(REFUSAL);
    await phone.press(/^Country code/);
    await phone.choose(/^Austria/);
    await phone.seesNo(REFUSAL);
    await expect(phone.field('Phone number')).toHaveValue('12');
  }
});
