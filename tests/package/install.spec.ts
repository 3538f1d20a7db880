import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { name, version } from '@/package.json';
import { storedOffline } from '../browser/support/signIn';
import { button, choosePhotos, exportPdf, field, text, touchStroke } from '../browser/support/recording';
import { zigzag } from '../support/inspection';
import { cameraPhoto, cornersOf, UPRIGHT } from '../support/photos';

test.use({ serviceWorkers: 'allow', hasTouch: true });

const run = (command: string, args: string[], cwd?: string) =>
  execFileSync(command, args, { cwd, encoding: 'utf8' }).trim();

// PACKAGE_SOURCE names something else to install, such as a git URL.
test('the packed command, installed in an empty folder, serves the core job', async ({ page }) => {
  test.setTimeout(15 * 60_000);
  const folder = mkdtempSync(join(tmpdir(), 'inspection-package-'));
  const pack = () => join(folder, run('npm', ['pack', '--silent', '--pack-destination', folder]));
  writeFileSync(join(folder, 'package.json'), '{}');
  run(
    'npm',
    ['install', '--no-audit', '--no-fund', '--loglevel=error', process.env.PACKAGE_SOURCE ?? pack()],
    folder,
  );
  expect(
    readdirSync(join(folder, 'node_modules')).filter((module) => /^@?(expo|react|metro|babel)/.test(module)),
  ).toEqual([]);

  const command = join(folder, 'node_modules', '.bin', name);
  expect(run(command, ['--version'])).toBe(version);
  expect(run(command, ['--help'])).toContain('backup');
  const server = spawn(command, { cwd: folder, env: { PATH: process.env.PATH, PORT: '0' } });
  const exited = once(server, 'exit');
  try {
    await page.goto(/http\S+/.exec(String(await once(server.stdout, 'data')))[0]);
    await button(page, 'Sign up').click();
    await field(page, 'Name').fill('Inspector');
    await field(page, 'E-mail').fill('inspector@example.com');
    await field(page, 'Password').fill('correct horse battery');
    await button(page, 'Sign up').click();
    await expect(text(page, 'Add your first client.')).toBeVisible();
    expect(existsSync(join(folder, 'data'))).toBe(true);

    await storedOffline(page);
    server.kill();
    expect(await exited).toEqual([0, null]);
    await page.reload();

    await button(page, 'New client').first().click();
    await field(page, 'Name').fill('Alpha Foods');
    await button(page, 'Save').click();
    await button(page, 'New inspection').click();
    await field(page, 'Title').fill('Fire safety walk');
    await button(page, 'Add finding').click();
    await choosePhotos(page, [await cameraPhoto(6)]);
    await expect(text(page, 'Waiting to upload')).toBeVisible();
    await field(page, 'Description').fill('Fire door wedged open');
    await button(page, 'Save').click();
    await button(page, 'Sign').click();
    await field(page, 'Name').fill('Site manager');
    await touchStroke(page, zigzag());
    await button(page, 'Add signature').click();
    await button(page, 'Lock report').click();

    const pdf = await exportPdf(page);
    expect(pdf.text).toContain('Fire door wedged open');
    expect(pdf.text).not.toContain('DRAFT');
    expect(pdf.images.map(cornersOf)).toEqual([UPRIGHT]);
    expect(pdf.signatures).toBe(1);
  } finally {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true });
  }
});
