import type { Page } from '@playwright/test';
import en from '@/locales/en.json';
import { PASSWORD } from '../../server/support';
import { button, field } from './recording';

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, en.fields.email).fill(email);
  await field(page, en.entrance.password).fill(password);
  await button(page, en.entrance.signIn).click();
}
