import './plurals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { matchLanguage, type Language } from '@/config/languages';
import { translationOptions } from '@/domain/translation';
import { loadMessages } from '@/locales';

const KEY = 'language';

const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => matchLanguage(locale.languageTag))
    .find(Boolean) ?? 'en';

/** Loads the language chosen on this device, or else the device's own. */
export async function startI18n(): Promise<void> {
  // Unreadable storage is reported by the session, which needs a language to do so.
  const chosen = await AsyncStorage.getItem(KEY).catch(() => null);
  const language = matchLanguage(chosen ?? '') ?? deviceLanguage();
  await i18next.use(initReactI18next).init(translationOptions(language, await loadMessages(language)));
}

export const currentLanguage = (): Language => i18next.language as Language;

/** Switches the running app to a language. */
export async function showLanguage(language: Language): Promise<void> {
  i18next.addResourceBundle(language, 'translation', await loadMessages(language));
  await i18next.changeLanguage(language);
}

/** Switches to a language and remembers it on this device. */
export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  await AsyncStorage.setItem(KEY, language);
}
