import { expect, type Locator, type Page } from '@playwright/test';
import { button, choosePhotos, field } from './recording';

/** Finds controls by their exact names. Screens that lie under the top one are left out. */
export function controlsOf(page: Page, within: Page | Locator = page) {
  const scope = within as Page;
  return {
    button: (name: string | RegExp) => button(scope, name),
    field: (label: string) => field(scope, label),
    text: (text: string | RegExp) => within.getByText(text, { exact: true }).filter({ visible: true }),
    /** Presses a button that opens the file dialog, and answers it. */
    choose: (name: string, file: Parameters<typeof choosePhotos>[1][number]) =>
      choosePhotos(page, [file], name),
    async download() {
      const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
      return {
        name: download.suggestedFilename(),
        bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
      };
    },
  };
}

/** Resolves once the browser's storage holds this text, so that a reload cannot overtake the write. */
export const storedOnDevice = (page: Page, text: string) =>
  expect
    .poll(() =>
      page.evaluate(async (wanted) => {
        const result = <T>(request: IDBRequest<T>) =>
          new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
        const held = [];
        for (const { name } of await indexedDB.databases()) {
          const database = await result(indexedDB.open(name!));
          for (const store of database.objectStoreNames)
            held.push(await result(database.transaction(store).objectStore(store).getAll()));
          database.close();
        }
        return JSON.stringify(held, (_, value) => (ArrayBuffer.isView(value) ? 0 : value)).includes(wanted);
      }, text),
    )
    .toBe(true);
