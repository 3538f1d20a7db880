import type { Page } from '@playwright/test';

/** Opens the app at `url` as if the account had signed in on this browser before. */
export async function openAs(page: Page, account: { token: string; user: object }, url: string) {
  await page.goto(new URL('/health', url).href);
  await page.evaluate(
    ({ token, user }) => {
      localStorage.setItem('lastAccount', JSON.stringify({ user, server: '', mailDelivered: true }));
      localStorage.setItem('token', token);
    },
    { token: account.token, user: account.user },
  );
  await page.goto(url);
}

/** Resolves once the service worker holds the whole app and controls the page. */
export const storedOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 90_000,
  });
