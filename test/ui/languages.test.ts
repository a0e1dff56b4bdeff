import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import config from '../../lingui.config';
import { LANGUAGES } from '../../src/model/settings';
import { chooseLanguage } from '../../src/ui/language/languages';
import { Translator } from '../../src/ui/language/translator';

describe('the language', () => {
  it.each([
    [['de-AT'], 'de', 'de-AT'],
    [['en-GB', 'de'], 'en', 'en-GB'],
    [['sv-SE', 'fr-CA'], 'fr', 'fr-CA'],
    [['pt'], 'pt-BR', 'pt-BR'],
    [['pt-PT'], 'pt-BR', 'pt-PT'],
    [['de-CH', 'fr-CH'], 'de', 'de-CH'],
    [['zh-CN'], 'zh-Hans', 'zh-Hans'],
    [['zh-TW'], 'zh-Hans', 'zh-Hans'],
    [['es-419'], 'es', 'es-419'],
    [['zh-Hans-CN'], 'zh-Hans', 'zh-Hans'],
    [['ru_RU.UTF-8'], 'ru', 'ru-RU'],
    [['en-US@posix'], 'en', 'en-US'],
    [['sv-SE'], 'en', 'en'],
    [[], 'en', 'en'],
  ])('follows a system set to %j', (tags, language, locale) => {
    expect(chooseLanguage('system', tags)).toEqual({ language, locale, direction: 'ltr' });
  });

  it('is the chosen one whatever the system has, and Arabic runs right to left', () => {
    expect(chooseLanguage('ar', ['en-US'])).toEqual({ language: 'ar', locale: 'ar', direction: 'rtl' });
  });

  it('keeps the digits that the system is set to', () => {
    const twelve = (tag) => (12).toLocaleString(chooseLanguage('system', [tag]).locale);
    expect(['ar-EG', 'ar-MA', 'ar-EG-u-mu-celsius-nu-latn'].map(twelve)).toEqual(['١٢', '12', '12']);
  });

  it('has a catalog for each choice in Settings', () => {
    expect(config.locales).toEqual(LANGUAGES);
  });
});

describe('a name in a sentence', () => {
  const sentence = (locale, name) =>
    new Translator({ locale, messages: { en: { keep: 'Keep {name}.' }, ar: { keep: 'إبقاء {name}.' } } }).t({
      id: 'keep',
      values: { name },
    });

  it('stays as it is, even where it looks like an escape or a placeholder', () => {
    const unit = fc.constantFrom('\\', '\\u202E', '\\x2d', 'x5c', '{name}', '#', "'", '$&', 'a');
    fc.assert(
      fc.property(fc.string({ unit }), (name) => sentence('en', name) === `Keep ${name}.`),
      { seed: 1 },
    );
  });

  it('is set apart from right-to-left words, so that its dot stays in front', () => {
    expect(sentence('ar', '.cache')).toBe('\u200Fإبقاء \u2068.cache\u2069.');
  });
});
