import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'es', 'pt-BR', 'ru', 'ar', 'ja', 'ko', 'zh-Hans'],
  catalogs: [
    { path: '<rootDir>/src/ui/locales/{locale}', include: ['<rootDir>/src/ui'], exclude: ['**/*.d.ts'] },
    { path: '<rootDir>/server/locales/{locale}', include: ['<rootDir>/server/mailer.ts'] },
  ],
  // With file names and lines in them, all ten catalogs would change whenever code moves.
  format: formatter({ origins: false }),
});
