import { createInstance, type TFunction } from 'i18next';
import { translationOptions } from '@/domain/translation';
import { loadMessages } from '@/locales';
import en from '@/locales/en';

function translatorOf(language: string, messages: object): TFunction {
  const instance = createInstance();
  void instance.init(translationOptions(language, messages));
  return instance.getFixedT(language);
}

export const english = translatorOf('en', en);

export const translator = async (language: string): Promise<TFunction> =>
  translatorOf(language, await loadMessages(language));
