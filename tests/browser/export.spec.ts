import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdf } from '../support/pdf';
import { samplePhoto, seedInspection, seedPlan } from '../support/seedReport';
import { expect, expectAccessible, openAs, PHONE, pushAll, test, upsert } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function download(page: Page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes, ...(await readPdf(bytes)) };
}

/** Whether the preview has drawn anything dark on the first page. */
const previewShows = (page: Page) =>
  page.getByRole('img', { name: /^Page 1 \// }).evaluate((canvas: HTMLCanvasElement) => {
    if (canvas.width === 0) return false;
    const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
    return data.some((value, at) => at % 4 === 0 && value < 60 && data[at + 3] > 0);
  });

test.describe('with the network cut', () => {
  test.use({ serviceWorkers: 'allow', timezoneId: 'Pacific/Kiritimati' });

  test('a signed report of 100 photos exports, unchanged by later renaming', async ({
    page,
    account,
    server,
    network,
  }) => {
    const photos = await Promise.all(Array.from({ length: 100 }, (_, at) => samplePhoto(at, 720)));
    const findings = Array.from({ length: 50 }, (_, at) => ({
      description: at === 0 ? 'Exit blocked ≥ 5 kΩ ✓ 🔥 非常口です' : `Defect ${at + 1}`,
      deadline: '2027-03-01',
    }));
    const seeded = await seedInspection(account, { findings, photos, signers: ['Ines Roth', 'Tom Baker'] });
    const address = `${server.url}/inspections/${seeded.inspectionId}/export`;
    await openAs(page, account, address);
    const before = await download(page);

    const updatedAt = new Date(Date.now() + 1000).toISOString();
    await pushAll(account, [
      upsert('client', { ...seeded.client, name: 'Omega Drinks', updatedAt }),
      upsert('riskLevel', { ...seeded.levels[0], label: 'Critical', color: '#000000', updatedAt }),
    ]);
    await page.goto(`/clients/${seeded.clientId}/compliance`);
    await expect(page.getByText(/^Omega Drinks - Compliance status/)).toBeVisible();

    await network.cut(page);
    await page.goto(address);
    const pdf = await download(page);
    expect(pdf.name).toBe('Alpha Foods - Fire safety walk - 2027-01-06.pdf');
    expect(pdf.bytes.equals(before.bytes)).toBe(true);
    expect(pdf.images).toHaveLength(100);
    expect(pdf.signatures).toBe(2);
    expect(pdf.text).toMatch(/Exit blocked ≥ 5 kΩ ✓ 🔥 非常口です High – 1 Mar 2027/);
    expect(pdf.text).not.toMatch(/Omega|Critical|DRAFT|Download/);
    await expect.poll(() => previewShows(page)).toBe(true);

    await page.goto(`/clients/${seeded.clientId}/compliance`);
    expect((await download(page)).text).toMatch(/Omega Drinks.*Defect 4 .*?Critical/);
  });
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE, timezoneId: 'Pacific/Pago_Pago' });

  test('what a draft would lack is named first, and an export can be cancelled', async ({
    page,
    account,
    server,
  }) => {
    const { inspectionId } = await seedInspection(account, {
      findings: [{ description: 'Label reads க', deadline: '2027-03-01' }],
      photos: [await samplePhoto(0, 720)],
    });
    server.setFault(500, /^\/media/);
    await openAs(page, account, `${server.url}/inspections/${inspectionId}/export`);
    await expect(page.getByText('Not on this device: Finding 1 – Photo 1')).toBeVisible();
    await expect(page.getByText('May print as empty boxes: க (U+0B95)')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Export anyway').click();
    const lacking = await download(page);
    expect(lacking.text).toMatch(/1 Mar 2027.*DRAFT.*This photo was not available/);
    expect(lacking.images).toHaveLength(0);

    server.setFault('none');
    await page.route('**/*.wasm', () => undefined);
    await page.route('**/media/*', () => undefined);
    await page.reload();
    await button(page, 'Cancel').click();
    await expect(page.getByText('The export was cancelled.')).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByText(/^Not on this device/)).toBeHidden();
    await button(page, 'Export anyway').click();
    expect((await download(page)).images).toHaveLength(1);
    await expect.poll(() => previewShows(page)).toBe(true);
    await expectAccessible(page);
  });

  test('a plan exports with its markers, loading only the fonts that it needs', async ({
    page,
    account,
    server,
  }) => {
    const { clientId } = await seedInspection(account, { findings: [] });
    const markers = ['Extinguisher', 'יציאה', 'Hydrant'].map((note, at) => ({
      n: at + 1,
      x: at / 2,
      y: 0.5,
      note,
    }));
    const planId = await seedPlan(account, clientId, (await samplePhoto(0)).stored, markers);
    const fonts = new Set<string>();
    page
      .context()
      .on('request', (request) => fonts.add(/(noto|plex)[\w-]+?(?=\/)/.exec(request.url())?.[0] ?? 'other'));
    await openAs(page, account, `${server.url}/plans/${planId}/export`);
    const pdf = await download(page);
    expect(pdf.images[0].pixels.width).toBe(2048);
    expect(pdf.text).toMatch(/1 ?Extinguisher.*3 ?Hydrant/);
    expect([...fonts].sort()).toEqual(['noto-sans-hebrew', 'other']);
  });
});
