import { readFileSync } from 'node:fs';
import { sheetsOf } from '../../till/test/support/exports';
import { button } from './steps';

/** Taps Excel, and reads back the file that the browser is given. */
export async function exportWorkbook(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Excel').click()]);
  return { name: download.suggestedFilename(), sheets: sheetsOf(readFileSync(await download.path())) };
}
