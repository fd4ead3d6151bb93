import { text } from 'node:stream/consumers';
import { PICKUP, REASON } from '../backend/test/support/people.js';
import { expect, test } from './support/fixtures.js';

test.use({ ownService: {} });

/** A fleet whose member has a ride in its one car, which the fleet has not insured. */
async function fleetAtWork(people, status) {
  const [olive, rider] = [await people.operator(), await people.passenger()];
  const dana = await people.driver({ legalName: 'Dana Żółć', online: false });
  await people.join(olive, dana);
  const car = await people.addVehicle(olive, { fleetId: olive.fleet.id, plate: 'KX21 TRV' });
  await dana.put('/me/offer', { online: true, vehicleId: car.id, location: PICKUP });
  return { olive, dana, rider, ride: await people.ride(rider, dana, status) };
}

test('an operator sees an uninsured car, renames the fleet, and is warned of a ride before suspending', async ({
  people,
  openPhone,
}) => {
  const { olive } = await fleetAtWork(people, 'accepted');
  const phone = await openPhone(olive, { mode: 'fleet_operator', path: '/fleet/compliance' });
  await expect(phone.button(/KX21 TRV.*Insurance missing/)).toBeVisible();
  await phone.seesNo('Nothing is about to expire');
  await phone.press('Rename fleet');
  await phone.fillIn({ 'Fleet name': 'Harbour Cars' });
  await phone.press('Save name');
  await phone.sees('Harbour Cars');
  await phone.expectAccessible();

  await phone.openTab('Roster');
  await phone.press(/^Dana Żółć/);
  await phone.press('Suspend from fleet');
  await phone.sees('That ride will be cancelled');
});

test('an admin in France traces a driver from the records to their reports, and reads what an erasure costs', async ({
  people,
  openPhone,
}) => {
  const { olive, dana, rider, ride } = await fleetAtWork(people, 'completed');
  const admin = await people.admin();
  const report = { kind: 'fare', text: 'Asked for more than the fare.' };
  const { id } = await rider.post(`/rides/${ride.id}/reports`, report);
  await admin.put(`/reports/${id}/close`, { reason: REASON });
  await dana.patch('/me', { displayName: 'Tom Innocent' });
  await olive.post('/me/deletion-request');

  const phone = await openPhone(admin, { mode: 'staff', path: '/users', locale: 'fr-FR' });
  await phone.press('Ride records');
  const downloading = phone.waitForEvent('download');
  await phone.press('Download CSV');
  const csv = await text(await (await downloading).createReadStream());
  expect(csv).toContain(`;${ride.fareEstimate.replace('.', ',')};GBP;`);

  await phone.press('Back');
  await phone.fillIn({ 'Name, contact or id': 'zolc dana' });
  await phone.seesNo('Ada Admin');
  await phone.press(/^Dana Żółć/);
  await phone.press('Reports on their rides');
  await phone.sees('No open reports');
  await phone.choose('Closed');
  await phone.sees(report.text);

  await phone.goto('/audit');
  await phone.sees('Actor: Dana Żółć');
  await phone.seesNo('Tom Innocent');
  await phone.tapOn(phone.getByRole('link', { name: 'Actor: Dana Żółć' }).first());
  await expect(phone).toHaveURL(new RegExp(dana.id));

  await phone.goto(`/users/${olive.id}`);
  await phone.press('Erase account');
  await phone.sees('Sample Cars will close, and 1 member will lose the vehicles');
  await phone.sees('The records of 1 ride');
});

test('a sole owner learns that a colleague must approve their identity', async ({
  people,
  openPhone,
}) => {
  const owner = await people.admin();
  await owner.post('/me/modes', { mode: 'fleet_operator' });
  const phone = await openPhone(owner, { mode: 'fleet_operator', path: '/fleet/roster' });
  await phone.sees('a second member of staff must');
});
