import { isEmail } from '#common/contact.js';
import { expect, test } from './support/fixtures.js';

const NO_SMS = 'This service cannot send text messages. Use an e-mail address instead.';
const PHONE = { 'Phone number': '07400 123456' };

const mailOnly = { canReach: isEmail, send: async () => {} };
test.use({
  ownService: { overrides: { codeSender: mailOnly }, env: { TEST_SIGN_IN_CODE: '123456' } },
});

test('with no SMS gateway, signing in and inviting by phone say what to do instead', async ({
  openPhone,
  people,
  service,
}) => {
  const visitor = await openPhone();
  await visitor.choose('Phone');
  await visitor.fillIn(PHONE);
  await visitor.press('Send code');
  await visitor.sees(NO_SMS);
  await expect(visitor.field('Phone number')).toHaveAttribute('aria-invalid', 'true');

  service.lastCodeFor = () => '123456';
  const office = await openPhone(await people.operator(), { mode: 'fleet_operator' });
  await office.press('Invite a driver');
  await office.choose('Phone');
  await office.fillIn(PHONE);
  await office.press('Send invite');
  await office.sees(`${NO_SMS} The code and link still work.`);
});
