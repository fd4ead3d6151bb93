import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// A little more than the app takes for a double tap.
const DOUBLE_TAP = { ms: 500, points: 32 };

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. Finds text and controls that stick out sideways, other than in a map or strip. */
function findOverflow() {
  const { document, getComputedStyle, innerWidth } = globalThis;
  const isInStrip = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || isInStrip(element.parentElement));
  return [...document.querySelectorAll('[dir], [role], button, input, textarea')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[data-testid="ride-map"]') && !isInStrip(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. A person who means a second tap on one spot pauses, or it is a double tap. */
async function pauseIfSameSpot(control, { ms, points }) {
  globalThis.noteTap ??= (click) => click.isTrusted && (globalThis.lastTap = click);
  globalThis.addEventListener('click', globalThis.noteTap, { capture: true });
  const { document, lastTap, performance } = globalThis;
  const msLeft = () => (lastTap ? lastTap.timeStamp + ms - performance.now() : 0);
  if (msLeft() <= 0) return;
  // A sheet that is still rising is not yet where it will be tapped.
  const arrivals = document.getAnimations().filter(({ effect }) => effect.target.contains(control));
  await Promise.allSettled(arrivals.map(({ finished }) => finished));
  control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = control.getBoundingClientRect();
  if (Math.hypot(x + width / 2 - lastTap.x, y + height / 2 - lastTap.y) > points) return;
  await new Promise((resolve) => setTimeout(resolve, msLeft()));
}

/** Adds short ways to use a page as a person would. Only what is on show is ever found. */
export function asPhone(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const named = (role, name, within = page) => within.getByRole(role, { name, exact: true });

  const phone = {
    button: (name) => named('button', name),
    field: (label) => shown(page.getByLabel(label, { exact: true })),
    text: (words) => shown(page.getByText(words)),
    async tapOn(control, options) {
      await control.evaluate(pauseIfSameSpot, DOUBLE_TAP);
      await control.click(options);
    },
    press: (name) => phone.tapOn(named('button', name)),
    /** Presses a button in the sheet or dialog that is on top. */
    answer: (name) =>
      phone.tapOn(
        named('button', name, page.getByRole('dialog').or(page.getByRole('alertdialog')).last()),
      ),
    choose: (name) => phone.tapOn(named('radio', name)),
    openTab: (name) => phone.tapOn(named('tab', name)),
    sees: (words) => expect(phone.text(words).first()).toBeVisible(),
    seesNo: (words) => expect(phone.text(words)).toHaveCount(0),

    async fillIn(values) {
      for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
    },

    /** Presses a button that opens the camera or gallery, and hands it Buffers or file payloads. */
    async givePhotos(buttonName, ...photos) {
      const chooser = page.waitForEvent('filechooser');
      await phone.press(buttonName);
      const asFile = (photo) =>
        Buffer.isBuffer(photo)
          ? { name: 'IMG_1.JPG', mimeType: 'image/jpeg', buffer: photo }
          : photo;
      await (await chooser).setFiles(photos.map(asFile));
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
      expect(faults).toEqual([]);
    },

    expectNoOverflow: async () => expect(await page.evaluate(findOverflow)).toEqual([]),
  };
  return Object.assign(page, phone);
}
