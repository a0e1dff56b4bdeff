import { expect } from './fixture';

const isPhone = (page) => page.viewportSize().width < 800;

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const dialog = (page, name) => page.getByRole('dialog', { name });
/** Text that the user can see: not that of a section left behind, and not what a screen reader was told. */
export const text = (scope, content) =>
  scope.getByText(content).locator(':scope:not([data-testid=spoken]):visible').first();

/** Goes to a section, and to a page of it: by the tabs on a phone, and by the sidebar in a wide window. */
export async function goTo(page, section, name = section, landmark = 'Sections') {
  const sections = page.getByRole('navigation', { name: landmark });
  await (isPhone(page) ? sections.getByRole('tab', { name: section }) : button(sections, name)).click();
  // A section with one page has its title in place of tabs.
  if (isPhone(page) && name !== section)
    await page
      .getByRole('tab', { name, exact: true })
      .or(page.getByRole('heading', { name, level: 1 }))
      .last()
      .click();
  await expect.poll(() => page.title(), { intervals: [20] }).toContain(`${name} – `);
}

/** From the first launch to a running scan. */
export async function startFirstScan(page, folder) {
  await button(page, 'Add a location and scan').click();
  const setup = dialog(page, 'Scan Setup');
  await setup.getByRole('textbox', { name: 'Folder path' }).fill(folder);
  await page.keyboard.press('Enter');
  await expect(setup.getByRole('switch')).toBeChecked();
  await button(setup, 'Start').click();
}

export async function reviewPlan(page) {
  await button(page, /^Review plan/).click();
  return dialog(page, 'Removal Plan');
}

/** How much of the drawn map has this colour, from 0 to 1. */
export async function shareOfMap(page, color) {
  const picture = await page.locator('canvas').screenshot();
  return page.evaluate(
    async ([base64, rgb]) => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
      );
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      });
      canvas.drawImage(image, 0, 0);
      const pixels = new DataView(canvas.getImageData(0, 0, image.width, image.height).data.buffer);
      let matches = 0;
      for (let at = 0; at < pixels.byteLength; at += 4) if (pixels.getUint32(at) >>> 8 === rgb) matches++;
      return matches / (image.width * image.height);
    },
    [picture.toString('base64'), parseInt(color.slice(1), 16)],
  );
}
