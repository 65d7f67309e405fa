// Captures the README's images from the demo company in Chromium.
import { chromium, type Browser } from '@playwright/test';
import { chromiumOptions } from '../dev/chromium';

const OUTPUT_DIRECTORY = 'docs/images';
const ANIMATION_DELAY_MS = 500;

/** Opens the demo in a new browser context, and collects one PNG per `captureScreen` call. */
async function openDemo(browser: Browser, url: string, colorScheme: 'light' | 'dark') {
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ viewport, colorScheme });
  await page.goto(url);
  const images: Buffer[] = [];
  return {
    page,
    images,
    async pressButtons(...names: string[]) {
      for (const name of names) await page.getByRole('button', { name }).first().click();
    },
    async captureScreen() {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      images.push(await page.screenshot());
    },
  };
}

type Demo = Awaited<ReturnType<typeof openDemo>>;

async function captureCoreJob({ page, images, pressButtons, captureScreen }: Demo) {
  await captureScreen();
  await pressButtons('Cylinders');
  await captureScreen();
  await pressButtons('TB-0114');
  await captureScreen();
  await pressButtons('Use at site', '220 Elm St', 'RTU-1');
  await page.getByRole('textbox', { name: 'After' }).fill('28.25');
  await captureScreen();
  return images;
}

async function captureOfficeScreens({ images, pressButtons, captureScreen }: Demo) {
  await pressButtons('Refrigerants');
  await captureScreen();
  await pressButtons('R-410A');
  await captureScreen();
  await pressButtons('Back', 'Back', 'Reports', 'Previous month');
  await captureScreen();
  await pressButtons('Compliance');
  await captureScreen();
  return images;
}

async function writeImageRow(browser: Browser, fileName: string, images: Buffer[]) {
  const imageTags = images.map(
    image =>
      `<img style="border-radius: 28px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #d9e0e0">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
}

async function main() {
  // tsx would transpile a static import, which breaks the helpers that Vite inlines as source text.
  const { build, preview } = await import('vite');
  const viteConfig = { configFile: 'dev/vite.config.mts', logLevel: 'warn' } as const;
  await build(viteConfig);
  const server = await preview(viteConfig);
  const url = String(server.resolvedUrls?.local[0]);
  const browser = await chromium.launch(chromiumOptions());
  try {
    const coreJobImages = await captureCoreJob(await openDemo(browser, url, 'light'));
    await writeImageRow(browser, 'core-job.png', coreJobImages);
    const officeImages = await captureOfficeScreens(await openDemo(browser, url, 'dark'));
    await writeImageRow(browser, 'office.png', officeImages);
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
