import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

/** Runs in the page. Waits out the tap guard, more closely than Playwright's own retries would. */
async function untilUnguarded(control) {
  const { document, performance } = globalThis;
  function isGuarded() {
    const { x, y, width, height } = control.getBoundingClientRect();
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    return control.ariaDisabled || onTop?.dataset.testid === 'tap-shield';
  }
  const deadline = performance.now() + 1000;
  while (control.isConnected && isGuarded() && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

/** Runs in the page. Sets `tapMissed` if the next tap meets a control that has just changed. */
function watchNextTap() {
  const readyControlOf = ({ target }) => {
    const control = target.closest('button, a, input, [tabindex]');
    return control?.ariaDisabled === 'true' ? null : (control ?? target);
  };
  const onNext = (name, listener) =>
    globalThis.addEventListener(name, listener, { capture: true, once: true });
  onNext('pointerdown', (down) => {
    const touched = readyControlOf(down);
    globalThis.tapMissed = true;
    onNext('click', (up) => (globalThis.tapMissed = !touched || readyControlOf(up) !== touched));
  });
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
      await control.evaluate(untilUnguarded);
      await page.evaluate(watchNextTap);
      await control.click(options);
      // The screen can change between the aim and the tap. A person would then tap again.
      if (await page.evaluate(() => globalThis.tapMissed)) await control.click(options);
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
