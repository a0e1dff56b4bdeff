import { describe, expect, it } from 'vitest';
import config from '../../lingui.config';
import { LANGUAGES } from '../../src/model/settings';
import { chooseLanguage } from '../../src/ui/language/languages';

describe('the language', () => {
  it.each([
    [['de-AT'], 'de', 'de-AT'],
    [['en-GB', 'de'], 'en', 'en-GB'],
    [['sv-SE', 'fr-CA'], 'fr', 'fr-CA'],
    [['pt'], 'pt-BR', 'pt-BR'],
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

  it('has a catalog for each choice in Settings', () => {
    expect(config.locales).toEqual(LANGUAGES);
  });
});
