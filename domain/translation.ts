import type { InitOptions } from 'i18next';
import { limits } from '@/config/limits';

/** The i18next set-up that app and server share. Texts may name any limit, as in `{{textLength}}`. */
export const translationOptions = (language: string, messages: object): InitOptions => ({
  lng: language,
  fallbackLng: false,
  resources: { [language]: { translation: messages } },
  initAsync: false,
  // Each output (React, HTML, CSV, mail) escapes for itself.
  interpolation: { escapeValue: false, defaultVariables: limits },
});
