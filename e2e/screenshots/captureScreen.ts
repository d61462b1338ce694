import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;
const NARROW_VIEWPORT = {width: 320, height: 640};
/** Approximates the system's 130% text size. react-native-web marks text with `dir`. */
const LARGE_TEXT_STYLE = `
  :is(div, h1)[dir=auto]:not([data-fixed-font-size]) {zoom: 1.3}
  input, textarea {font-size: 21px !important}`;

/** Saves the screen in the light and dark themes, and at 320 dp with large text. */
export async function captureScreen({page}: {page: Page}, name: string) {
  async function saveVariant(variant: string) {
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png`});
  }

  const viewport = page.viewportSize()!;
  await saveVariant('light');
  await page.emulateMedia({colorScheme: 'dark'});
  await saveVariant('dark');
  await page.emulateMedia({colorScheme: 'light'});

  await page.setViewportSize(NARROW_VIEWPORT);
  const largeTextStyle = await page.addStyleTag({content: LARGE_TEXT_STYLE});
  await saveVariant('narrow');
  await largeTextStyle.evaluate(element => element.remove());
  await page.setViewportSize(viewport);
}
