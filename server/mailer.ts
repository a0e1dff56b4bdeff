import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { setupI18n, type AllMessages } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { createTransport } from 'nodemailer';
import type { Language } from '../src/model/settings';

const CATALOGS = new URL('locales/', import.meta.url);
const SILENCE_MS = 4000;

export type Mailer = Awaited<ReturnType<typeof openMailer>>;

export async function openMailer(url: string, from: string) {
  const messages = await readCatalogs();
  const transport = createTransport({
    url,
    dnsTimeout: SILENCE_MS,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: 2 * SILENCE_MS,
  });
  return {
    /** Rejects unless the mail server answers and takes the login. */
    check: () => transport.verify(),

    async sendRestoreCode(address: string, code: string, language: Language): Promise<void> {
      const i18n = setupI18n({ locale: language, messages }).setMessagesCompiler(compileMessage);
      const paragraphs = [
        i18n._('To restore your purchase, enter this code in Mac Storage Cleaner:'),
        code,
        i18n._('It works once, within one hour. If you did not ask for it, you can ignore this message.'),
      ];
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: i18n._('Your Mac Storage Cleaner restore code'),
        text: paragraphs.join('\n\n'),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

async function readCatalogs(): Promise<AllMessages> {
  const messages: AllMessages = {};
  for (const filename of readdirSync(CATALOGS).filter((name) => name.endsWith('.po'))) {
    const locale = basename(filename, '.po');
    const text = readFileSync(new URL(filename, CATALOGS), 'utf8');
    const catalog = await formatter().parse(text, { locale, sourceLocale: 'en', filename });
    messages[locale] = Object.fromEntries(
      Object.entries(catalog).map(([id, entry]) => [id, entry.translation || id]),
    );
  }
  return messages;
}
