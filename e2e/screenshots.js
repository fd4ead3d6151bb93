// Makes the README's pictures by using the demo, whose people are all samples.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startDemo } from '../backend/demo.js';
import config from '../playwright.config.js';
import { asPhone } from './support/phone.js';
import { offerCards, pickPlace } from './support/rides.js';

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const SETTLE_MS = 1500;

const { launchOptions, viewport, locale, timezoneId } = config.use;
const demo = await startDemo({ PORT: '0', WEB_DIR: process.env.WEB_DIR });
const browser = await chromium.launch(launchOptions);

async function signInAs(persona) {
  const context = await browser.newContext({
    viewport,
    locale,
    timezoneId,
    deviceScaleFactor: 1.5,
  });
  const phone = asPhone(await context.newPage());
  phone.setDefaultTimeout(60_000);
  await phone.goto(demo.url);
  await phone.getByRole('button', { name: persona }).first().click();
  return phone;
}

async function capture(phone, name, readyWhen) {
  await readyWhen.first().waitFor();
  await phone.waitForTimeout(SETTLE_MS);
  if (await phone.button('Hide').isVisible()) await phone.press('Hide');
  await sharp(await phone.screenshot())
    .png({ palette: true })
    .toFile(`${FOLDER}${name}.png`);
  console.log(`docs/screenshots/${name}.png`);
}

async function passengerPictures() {
  const phone = await signInAs(/passenger/i);
  await capture(phone, 'home', phone.text('Trusted drivers nearby'));
  await phone.press('Search for a destination');
  await pickPlace(phone, 'Search for a destination', 'transporter bridge', /^Transporter Bridge/);
  await capture(phone, 'offers', offerCards(phone));
  await phone.press(/^Choose /);
  await phone.press(/^Book for/);
  await capture(phone, 'ride', phone.text(/3 min to the drop-off/));
  await phone.choose('5 stars');
  await capture(phone, 'rating', phone.text('Excellent'));
}

async function driverPictures() {
  const phone = await signInAs(/driver/i);
  await phone.openTab('Wallet');
  await capture(phone, 'wallet', phone.text(/days left/));
  await phone.openTab('Drive');
  await phone.press(/^Trust score/);
  await capture(phone, 'trust-score', phone.getByRole('table'));
  await phone.press('Back');
  await phone.getByRole('switch', { name: 'Online' }).click();
  await capture(phone, 'request', phone.button('Accept'));
}

async function reviewerPictures() {
  const phone = await signInAs(/reviewer/i);
  await phone
    .getByRole('button', { name: /Identity/ })
    .first()
    .click();
  await capture(phone, 'review', phone.button('Approve'));
}

try {
  await mkdir(FOLDER, { recursive: true });
  await Promise.all([passengerPictures(), driverPictures(), reviewerPictures()]);
} finally {
  await browser.close();
  await demo.close();
}
