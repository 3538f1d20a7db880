import expected from '../formats/device-0.1/expected.json';
import files from '../formats/device-0.1/files.json';
import values from '../formats/device-0.1/indexedDb.json';
import { expect, openAs, pullAll, test } from './support';
import { exportPdf, text } from './support/recording';

test('what release 0.1 stored in a browser opens, prints and syncs', async ({ page, account, server }) => {
  await page.goto('/health');
  await page.evaluate(
    async ({ id, values, files }) => {
      const fill = (name: string, create: (db: IDBDatabase) => void) =>
        new Promise((filled) => {
          const opening = indexedDB.open(`${name}-${id}`, 1);
          opening.onupgradeneeded = () => create(opening.result);
          opening.onsuccess = filled;
        });
      await fill('records', (db) => {
        const store = db.createObjectStore('values', { keyPath: 'key' });
        store.createIndex('revision', 'revision');
        for (const value of values) store.put(value);
      });
      await fill('files', (db) => {
        const store = db.createObjectStore('files');
        for (const [key, base64] of Object.entries(files)) {
          const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
          store.put({ blob: new Blob([bytes]), storedAt: 0 }, key);
        }
      });
    },
    { id: account.user.id, values, files },
  );
  const inspection = Object.keys(expected.records).find((key) => key.startsWith('inspection/'));
  await openAs(page, account, `${server.url}/inspections/${inspection.split('/')[1]}`);

  await expect(text(page, /^Signed and locked on/)).toBeVisible();
  const pdf = await exportPdf(page);
  expect(pdf.text).toContain('Blocked exit');
  expect([pdf.images.length, pdf.signatures]).toEqual([1, 1]);
  await expect.poll(() => pullAll(account, 'followUp')).toMatchObject([{ note: 'Handed over' }]);
});
