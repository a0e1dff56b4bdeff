import { MB } from '../support/folder';
import { expect, test } from './support/fixture';
import { button, text } from './support/steps';

const NOTES = Array.from({ length: 200 }, (_, index) => [`${index}.txt`, 1]);
const FILES = { 'a.mov': 11 * MB, 'b.mov': 12 * MB, ...Object.fromEntries(NOTES) };
const TOTALS = {
  en: '2 files · 23 MB',
  fr: '2 fichiers · 23 Mo',
  es: '2 archivos · 23 MB',
  'pt-BR': '2 arquivos · 23 MB',
  ru: '2 файла · 23 МБ',
  ar: 'ملفان – \u200F\u2068٢٣\u2069 م.ب',
  ja: '2ファイル · 23 MB',
  ko: '파일 2개 · 23MB',
  'zh-Hans': '2 个文件 · 23 MB',
};

test("the app starts in the system's language, and switches to each other one at once @desktop", async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['sv-SE', 'de-CH', 'ar-EG'] }),
  );
  await app.start({ files: FILES });
  await app.api.settings.update.mutate({ largeThresholdBytes: 10 * MB });
  await app.scan();
  const address = Object.assign(new URL(app.link), { pathname: '/explore/large-files' });

  await page.goto(address.origin);
  await expect(text(page, 'Der Link steht im Terminal')).toBeVisible();
  await page.goto(address.href);
  await expect(text(page, '2 Dateien · 23 MB')).toBeVisible();
  await expect(page).toHaveTitle(/^Große Dateien/);

  for (const [language, total] of Object.entries(TOTALS)) {
    await app.api.settings.update.mutate({ language });
    await expect(text(page, total)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
  }

  // The map sets phrases among names, and only names have their direction marks made visible.
  await app.api.settings.update.mutate({ language: 'ar' });
  await button(page, 'خريطة القرص').click();
  await expect(text(page, 'الأكبر بداخله')).toBeVisible();
  await expect(page.getByText('U+20')).toHaveCount(0);
});
