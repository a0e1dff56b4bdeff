import { MB } from '../../model/basics';
import type { Rule } from '../rule';

/** Chats leave small pictures by the ten thousand, and nobody reviews those one by one. */
const WORTH_A_LOOK = MB;

export const PERSONAL_RULES: Rule[] = [
  {
    id: 'whatsapp-media',
    name: 'WhatsApp',
    kind: 'chat_media',
    minBytes: WORTH_A_LOOK,
    consequence: 'personal_files',
    paths: ['**/WhatsApp/Media/WhatsApp */{,*/}*'],
    takes: 'files',
    example: ['WhatsApp/Media/WhatsApp Video/Sent/VID-1.mp4', 'WhatsApp/Backups/stickers.db'],
  },
  {
    id: 'telegram-media',
    name: 'Telegram',
    kind: 'chat_media',
    minBytes: WORTH_A_LOOK,
    consequence: 'personal_files',
    paths: ['**/Telegram/Telegram */*'],
    platform: 'android',
    takes: 'files',
    example: ['Telegram/Telegram Video/clip.mp4', 'Telegram/export.json'],
  },
  {
    id: 'android-screenshots',
    name: '',
    kind: 'screenshots',
    consequence: 'personal_files',
    paths: ['**/{Pictures,DCIM}/Screenshots/*'],
    platform: 'android',
    takes: 'files',
    minAgeDays: 30,
    example: ['Pictures/Screenshots/Screenshot_1.png', 'DCIM/Camera/IMG_1.jpg'],
  },
];
