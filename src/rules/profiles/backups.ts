import type { Rule } from '../rule';

export const BACKUP_RULES: Rule[] = [
  {
    id: 'device-backups',
    name: '',
    kind: 'device_backups',
    consequence: 'backup_lost',
    paths: ['~/Library/Application Support/MobileSync/Backup/*'],
    // With every app's icon in it, `Info.plist` is often too large to read.
    record: { file: '{Info,Manifest}.plist', names: ['Device Name', 'Product Name', 'Lockdown/DeviceName'] },
    programs: ['AppleMobileBackup'],
    example: [
      'Library/Application Support/MobileSync/Backup/00008110-0A1B',
      'Library/Application Support/MobileSync/Notes',
    ],
  },
  {
    id: 'whatsapp-old-backups',
    name: 'WhatsApp',
    kind: 'backups',
    consequence: 'backup_lost',
    paths: ['**/WhatsApp/Databases/msgstore-####-##-##.1.db.crypt*'],
    takes: 'files',
    keeps: { newest: true },
    example: [
      'WhatsApp/Databases/msgstore-2025-02-28.1.db.crypt14',
      'WhatsApp/Databases/msgstore-2025-03-01.1.db.crypt14',
    ],
  },
];
