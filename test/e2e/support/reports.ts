import { readFile } from 'node:fs/promises';
import { parseCsv } from '../../support/csv';
import { expect, type Phone } from './phone';

/** Requires the Reports screen to be open. */
export async function openReport(phone: Phone, title: string) {
  await phone.row(new RegExp(`^${title}`)).click();
  await expect(phone.heading(title)).toBeVisible();
}

/** Presses `button`, and returns the downloaded file's name, text and parsed rows. */
export async function exportCsv(phone: Phone, button = phone.button('Export CSV')) {
  const downloadPromise = phone.page.waitForEvent('download');
  await button.click();
  const download = await downloadPromise;
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text, ...parseCsv(text) };
}
