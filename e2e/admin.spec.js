import { randomUUID } from 'node:crypto';
import { DEFAULT_PAGE_SIZE } from '#common/limits.js';
import { expect, test } from './support/fixtures.js';
import { giveReason } from './support/journeys.js';

// Tests share a server, so each person needs a name that no other test has.
const uniqueName = (first) =>
  `${first} ${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit])}`;

const entries = (phone, name) => phone.getByRole('article', { name }).filter({ visible: true });

async function filterByPerson(phone, filter, name) {
  await phone.press(new RegExp(`^${filter}`));
  await phone.getByRole('dialog').getByLabel('Name, contact or id').fill(name);
  await phone.choose(new RegExp(`^${name}`));
}

test('check 7: an admin confirms a suspension, and its audit entry has before and after states', async ({
  openPhone,
  people,
}) => {
  const name = uniqueName('Siobhán');
  const person = await people.passenger({ displayName: name });
  const admin = await people.admin();
  await people.verify(person, { legalName: name });
  const theirs = await openPhone(person, { path: '/account' });
  const phone = await openPhone(admin, { path: '/users' });

  await phone.fillIn({ 'Name, contact or id': name.replace('á', 'a').toUpperCase() });
  await phone.expectAccessible();
  await phone.press(new RegExp(`^${name}`));
  await phone.press('Suspend account');
  await giveReason(phone, 'Suspend', '  bad       ');
  await phone.sees('The reason needs at least 10 characters.');
  await phone.expectAccessible();
  expect((await person.get('/me')).status).toBe('active');

  await giveReason(phone, 'Suspend', 'Repeated abusive messages.');
  await phone.sees('Why it is suspended');
  await theirs.sees('Account suspended: Repeated abusive messages.');
  await theirs.press('Document wallet');
  await theirs.sees('No documents yet');
  await expect(theirs.button('Add document')).toBeDisabled();

  await phone.press('Back');
  await phone.openTab('Audit');
  await filterByPerson(phone, 'Target', name);
  await expect(entries(phone, 'Suspension')).toContainText(
    /Actor: Ada Admin.*Repeated abusive messages.*Before\s*status: active\s*After\s*status: suspended/,
  );
  await expect(entries(phone, 'Review decision')).toContainText(`${name} (identity)`);
  await phone.expectAccessible();
  expect(await admin.get(`/audit-entries?targetId=${person.id}&action=suspend`)).toMatchObject([
    { actorId: admin.id, before: { status: 'active' }, after: { status: 'suspended' } },
  ]);
});

test('a reinstatement and a new role reach the person at once', async ({ openPhone, people }) => {
  const [person, admin] = [await people.passenger(), await people.admin()];
  await admin.put(`/users/${person.id}/suspend`, { reason: 'A complaint is being looked into.' });
  const theirs = await openPhone(person, { path: '/account' });
  await theirs.sees('Account suspended');

  const phone = await openPhone(admin, { path: `/users/${person.id}` });
  await phone.press('Reinstate account');
  await giveReason(phone, 'Reinstate', 'The complaint was withdrawn.');
  await theirs.seesNo('Account suspended');

  await phone.press('Change role');
  await giveReason(phone, 'Change', 'Joined the review team.');
  await phone.sees('This person already has that role.');
  await phone.choose('Reviewer');
  await phone.answer('Change');
  await phone.sees('Role changed');
  await expect(theirs.getByRole('tab', { name: 'Queue' })).toBeVisible();
});

test('a reviewer reads rating comments and due dates, but cannot act', async ({
  openPhone,
  people,
}) => {
  const name = uniqueName('Dana');
  const [rider, driver] = [await people.passenger(), await people.driver({ legalName: name })];
  const { id } = await people.ride(rider, driver, 'completed');
  await rider.post(`/rides/${id}/rating`, {
    rating: 2,
    tags: ['late'],
    comment: '<b>Very</b> late',
  });
  await driver.post('/me/deletion-request');

  const phone = await openPhone(await people.staff('reviewer'), { path: '/deletions' });
  await phone.sees('Only an admin can erase an account.');
  await phone.press(new RegExp(`^${name}.*Due.*days left`));
  await phone.sees('<b>Very</b> late');
  await phone.sees('The account was not suspended.');
  await phone.seesNo(driver.contact);
  await expect(phone.button(/Erase|Suspend|Change role/)).toHaveCount(0);
  await phone.expectAccessible();
});

test.describe('on a server of its own', () => {
  test.use({ ownService: {} });

  test('an admin sees that an account had been suspended, and erases it', async ({
    openPhone,
    people,
  }) => {
    const [person, admin] = [
      await people.passenger({ displayName: 'Lee Leaver' }),
      await people.admin(),
    ];
    await people.invite(await people.operator(), person);
    await admin.put(`/users/${person.id}/suspend`, { reason: 'A complaint is being looked into.' });
    await person.post('/me/deletion-request');

    const phone = await openPhone(admin, { path: '/deletions' });
    await phone.sees('Was suspended');
    await phone.expectAccessible();
    await phone.press(/^Lee Leaver/);
    await phone.sees('This account had been suspended');
    await phone.press('Erase account');
    await giveReason(phone, 'Erase', 'Asked for by the account holder.');
    await phone.sees('Erased account');
    await phone.press('Back');
    await phone.sees('No open requests');

    await phone.openTab('Audit');
    await expect(entries(phone, 'Erasure')).toContainText(`Erased ${person.id.slice(0, 8)}`);
    await phone.seesNo('Lee Leaver');

    await phone.press('Target');
    await phone.getByRole('dialog').getByLabel('Name, contact or id').fill(person.id.slice(0, 8));
    await phone.choose(/^Erased account/);
    await expect(entries(phone, 'Role change')).toHaveCount(0);
    await phone.press('Action');
    await phone.choose('Fleet invite');
    await expect(entries(phone, 'Fleet invite')).toContainText('Fleet: Sample Cars');
  });

  test('the last admin stays, and the audit log pages and filters', async ({
    openPhone,
    people,
  }) => {
    const admin = await people.admin();
    const busy = await people.passenger();
    for (let turn = 0; turn < DEFAULT_PAGE_SIZE; turn++) {
      await busy.patch('/me', { displayName: `Busy ${turn}` });
    }

    const phone = await openPhone(admin, { path: `/users/${admin.id}` });
    await phone.press('Change role');
    await phone.choose('Not staff');
    await giveReason(phone, 'Change', 'Stepping down today.');
    await phone.sees('This is the last active admin.');
    await phone.answer('Cancel');
    await phone.press('Back');

    await phone.openTab('Audit');
    await entries(phone, 'Profile change').first().hover();
    await expect(async () => {
      await phone.mouse.wheel(0, 5000);
      expect(await entries(phone, 'Role change').count()).toBe(1);
    }).toPass({ intervals: [100] });

    await phone.press('Action');
    await phone.choose('Role change');
    await expect(entries(phone)).toHaveCount(1);
    await filterByPerson(phone, 'Actor', 'Busy');
    await phone.sees('No entries match');
    await phone.press('Clear filters');
    await expect(entries(phone, 'Profile change').first()).toBeVisible();
  });
});
