import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { readPdf } from '../../support/pdf';
import type { TestFile } from '../../support/photos';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Earlier screens stay in the page, hidden, and may have a field of the same name. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });

export async function choosePhotos(page: Page, files: (TestFile | string)[], name = 'Choose photos') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files as TestFile[]);
}

/** Draws one stroke through points on the signature pad, with a finger. */
export async function touchStroke(page: Page, points: [number, number][]) {
  const pad = field(page, 'Signature pad');
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = (await pad.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    const touchPoints = [{ x: box.x + x, y: box.y + y }];
    await session.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  expect(await pad.boundingBox(), 'the page stands still under the pen').toEqual(box);
}

/** Exports the inspection on screen, and reads the downloaded file. */
export async function exportPdf(page: Page) {
  await button(page, 'Export PDF').click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    button(page, 'Download').click({ timeout: 90_000 }),
  ]);
  return { name: download.suggestedFilename(), ...(await readPdf(await readFile(await download.path()))) };
}
