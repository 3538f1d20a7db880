import { readdirSync, readFileSync } from 'node:fs';
import { languages } from '@/config/languages';
import { loadMessages } from '@/locales';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (messages: object, prefix = ''): [string, string][] =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language: string) =>
  new Map(flatten(JSON.parse(readFileSync(`locales/${language}.json`, 'utf8'))));
const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}|{{|}}/g))].sort();
const words = (text: string) =>
  text
    .replace(/{{.*?}}/g, '')
    .toLowerCase()
    .match(/\p{L}{4,}/gu) ?? [];

const english = textsOf('en');
const sourceOf = (key: string) => english.get(key.replace(PLURAL, '_other')) ?? '';

test('there is one file for each of the 38 languages', () => {
  const files = readdirSync('locales').filter((file) => file.endsWith('.json'));
  expect(files.sort()).toEqual(Object.keys(languages).map((language) => `${language}.json`));
  expect(files).toHaveLength(38);
});

describe.each(Object.keys(languages))('[%s]', (language) => {
  test('has every key, with each of its plural forms', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL.test(key) ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)) : key,
      ),
    );
    const texts = textsOf(language);
    expect({
      missing: [...expected].filter((key) => !texts.get(key)?.trim()),
      extra: [...texts.keys()].filter((key) => !expected.has(key)),
    }).toEqual({ missing: [], extra: [] });
    expect(new Map(flatten(await loadMessages(language)))).toEqual(texts);
  });

  test('keeps every placeholder', () => {
    const rules = new Intl.PluralRules(language);
    const wrong = [...textsOf(language)].filter(([key, text]) => {
      // A form that only one number takes, as in "one day", may spell that number out.
      const form = PLURAL.exec(key)?.[1];
      const spelled =
        form &&
        Array.from({ length: 200 }, (_, n) => rules.select(n)).filter((one) => one === form).length === 1;
      const needed = (source: string) =>
        placeholders(source).filter((name) => !(spelled && /^{{count(, number)?}}$/.test(name)));
      return needed(text).join() !== needed(sourceOf(key)).join();
    });
    expect(wrong).toEqual([]);
  });

  if (language === 'en') return;
  test('is not English', () => {
    const isEnglish = ([key, text]: [string, string]) => {
      const source = words(sourceOf(key));
      return words(text).filter((word) => source.includes(word)).length > 0.8 * words(text).length;
    };
    const untranslated = [...textsOf(language)].filter(isEnglish).filter(([key]) => key !== 'app.name');
    expect(untranslated.filter(([, text]) => words(text).length > 3)).toEqual([]);
    expect(untranslated.length).toBeLessThan(english.size / 10);
  });
});
