import en from './en';

export type Messages = typeof en;

/** Loaded on demand, so that the web app fetches only the language in use. */
const files: Record<string, () => Promise<{ default: object }>> = {
  en: async () => ({ default: en }),
};

export async function loadMessages(language: string): Promise<Messages> {
  return (await (files[language] ?? files.en!)()).default as Messages;
}
