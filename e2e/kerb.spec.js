import { expect, test } from './support/fixtures.js';
import { LONG } from './support/cast.js';
import { driving, meet, seesHeading, tripIn } from './support/rides.js';

/** Runs in the page. Whether the element is what shows at its own top, middle and bottom. */
function showsWhole(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return [2, height / 2, height - 2].every((down) =>
    element.contains(globalThis.document.elementFromPoint(x + width / 2, y + down)),
  );
}

async function expectInPlainSight(...parts) {
  for (const part of parts) {
    await expect.poll(() => part.evaluate(showsWhole), { message: `${part}` }).toBe(true);
  }
}

test('an unread message does not hide the pickup on the driver’s map', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'accepted');
  const south = town.north(-2);
  await dana.put('/me/position', south);
  const driver = await openPhone(dana, driving(south));
  await seesHeading(driver, 'Drive to the pickup');
  await pat.post(`/rides/${ride.id}/messages`, { text: 'I am waiting by the main entrance' });

  const message = await driver.button(/^1 new message/).boundingBox();
  const pickup = driver.getByRole('img', { name: 'Pickup' });
  await expect
    .poll(async () => (await pickup.boundingBox()).y)
    .toBeGreaterThan(message.y + message.height - 8);
});

for (const [width, height] of [
  [375, 667],
  [320, 568],
]) {
  test(`at ${width} × ${height}, each side sees what the kerb needs without scrolling`, async ({
    people,
    openPhone,
  }) => {
    const viewport = { width, height };
    const { town, dana, pat } = await meet(people);
    await dana.put('/me/portrait', { show: true });
    const { id } = await people.ride(pat, dana, 'accepted', {
      ...tripIn(town),
      pickup: { ...town.pickup, addressText: LONG.address },
      note: LONG.words,
      requirePin: true,
    });
    const driver = await openPhone(dana, { ...driving(town.pickup), viewport });
    const passenger = await openPhone(pat, { viewport });
    await driver.press('I have arrived');
    await seesHeading(driver, /^Wait for Pat$/);
    await seesHeading(passenger, 'Dana S. has arrived');
    await pat.post(`/rides/${id}/messages`, { text: LONG.words });
    await dana.post(`/rides/${id}/messages`, { text: 'I am here' });

    const address = driver.text(LONG.address).first();
    const forDriver = [address, driver.text(LONG.words).last(), driver.button(/^1 new message/)];
    const forPassenger = [
      passenger.text(dana.vehicle.plate),
      passenger.button('Check your driver’s face'),
      passenger.getByTestId('start-pin'),
      passenger.button('1 new message: I am here'),
    ];
    for (const [phone, person, parts] of [
      [driver, dana, forDriver],
      [passenger, pat, forPassenger],
    ]) {
      await people.addDocument(person, { type: 'background_check' });
      const toast = phone.getByRole('status').filter({ hasText: /approved/i });
      await expect(toast).toBeVisible();
      await expectInPlainSight(phone.button('Safety'), phone.button('Back'), ...parts);
      const { y, height: toastHeight } = await toast.boundingBox();
      expect(y + toastHeight, 'The toast stays within the header').toBeLessThanOrEqual(60);
    }
    await passenger.seesNo('identity');
    await passenger.press('Verified and insured');
    await passenger.sees('Checked and current for this car: identity, licence and insurance');
  });
}
