// Draws the app's icons, launch pictures and native colours from the cylinder glyph and the palette.
import { chromium, type Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromiumOptions } from '../dev/chromium';
import { gasColor } from '../src/theme/gasColors';
import { DARK, LIGHT, type Palette } from '../src/theme/palette';
import { svgOf, vectorDrawableOf, type Art } from './iconArt';

const RES = 'android/app/src/main/res';
const CATALOG = 'ios/Tarebook/Images.xcassets';
const LAUNCH_SIDE = 288;
const ADAPTIVE_SIDE = 108;
const ANDROID_7_SIDES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const ICON: Art = {
  share: 0.68,
  ground: LIGHT.primary,
  gas: gasColor('r410a'),
  line: LIGHT.onPrimary,
  lineWidth: 4,
};
const ROUNDED_ICON = svgOf({ ...ICON, share: 0.74 }, 0.22);
// A launcher may mask all but the middle 66 dp circle.
const ADAPTIVE: Art = { ...ICON, share: 0.47 };

/** The picture that the app itself shows while the journal opens, so that nothing jumps. */
const launchArt = ({ field, primary }: Palette): Art => ({
  share: 96 / LAUNCH_SIDE,
  body: field,
  gas: ICON.gas,
  line: primary,
  lineWidth: 2.2,
});

function write(path: string, text: string) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

async function writePng(page: Page, path: string, svg: string, side: number) {
  await page.setViewportSize({ width: side, height: side });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  await page.screenshot({ path, omitBackground: true });
}

async function drawAndroid(page: Page) {
  const colors = (named: Record<string, string>) =>
    `<resources>\n${Object.entries(named)
      .map(([name, color]) => `    <color name="${name}">${color}</color>\n`)
      .join('')}</resources>\n`;
  const themed = (palette: Palette) => ({
    app_background: palette.background,
    app_primary: palette.primary,
  });
  const resources = {
    'values/colors': colors({ ...themed(LIGHT), icon_background: LIGHT.primary }),
    'values-night/colors': colors(themed(DARK)),
    'drawable/icon_foreground': vectorDrawableOf(ADAPTIVE, ADAPTIVE_SIDE),
    'drawable/icon_monochrome': vectorDrawableOf({ ...ADAPTIVE, gas: ICON.line }, ADAPTIVE_SIDE),
    'drawable/launch_glyph': vectorDrawableOf(launchArt(LIGHT), LAUNCH_SIDE),
    'drawable-night/launch_glyph': vectorDrawableOf(launchArt(DARK), LAUNCH_SIDE),
  };
  for (const [name, xml] of Object.entries(resources))
    write(`${RES}/${name}.xml`, `<!-- Made by npm run icons. -->\n${xml}`);
  for (const [density, side] of Object.entries(ANDROID_7_SIDES))
    await writePng(page, `${RES}/mipmap-${density}/ic_launcher.png`, ROUNDED_ICON, side);
}

const variant = (look: string) => ({
  idiom: 'universal',
  ...(look !== 'light' && { appearances: [{ appearance: 'luminosity', value: look }] }),
});

function writeSet(name: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  write(`${CATALOG}/${name}/Contents.json`, `${json}\n`);
}

function writeColorSet(name: string, token: keyof Palette) {
  const colors = Object.entries({ light: LIGHT, dark: DARK }).map(([look, palette]) => {
    const [red, green, blue] = [1, 3, 5].map(at => `0x${palette[token].slice(at, at + 2)}`);
    const components = { red, green, blue, alpha: '1.000' };
    return { ...variant(look), color: { 'color-space': 'srgb', components } };
  });
  writeSet(`${name}.colorset`, { colors });
}

async function drawIos(page: Page) {
  async function drawSet(name: string, side: number, slot: object, looks: Record<string, Art>) {
    const images = [];
    for (const [look, art] of Object.entries(looks)) {
      await writePng(page, `${CATALOG}/${name}/${look}.png`, svgOf(art), side);
      images.push({ ...variant(look), ...slot, filename: `${look}.png` });
    }
    writeSet(name, { images });
  }

  // Xcode makes every smaller size from this one.
  const icons = {
    light: ICON,
    dark: { ...ICON, ground: undefined, line: DARK.primary },
    tinted: { ...ICON, ground: '#000000', gas: '#999999' },
  };
  await drawSet('AppIcon.appiconset', 1024, { platform: 'ios', size: '1024x1024' }, icons);
  const glyphs = { light: launchArt(LIGHT), dark: launchArt(DARK) };
  await drawSet('LaunchGlyph.imageset', LAUNCH_SIDE * 3, { scale: '3x' }, glyphs);
  writeColorSet('AppBackground', 'background');
  writeColorSet('AccentColor', 'primary');
}

async function drawAll() {
  write('assets/icon.svg', ROUNDED_ICON);
  write('dev/favicon.svg', ROUNDED_ICON);
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await drawAndroid(page);
  await drawIos(page);
  await browser.close();
}

void drawAll();
