import type { Rule } from '../rule';

export const TRASH_RULES: Rule[] = [
  {
    id: 'trash',
    name: '',
    kind: 'trash',
    consequence: 'gone_for_good',
    paths: ['~/.Trash/*', '**/.Trashes/#*/*'],
    takes: 'both',
    except: /\/\.DS_Store$|\/\.Trash\/\d+$/,
    example: ['.Trash/Old draft', '.Trash/.DS_Store'],
  },
  {
    id: 'freedesktop-trash',
    name: '',
    kind: 'trash',
    consequence: 'gone_for_good',
    paths: ['~/.local/share/Trash/files/*', '**/.Trash{-,/}#*/files/*'],
    takes: 'both',
    companion: [/\/files\/([^/]+)$/, '/info/$1.trashinfo'],
    example: ['.local/share/Trash/files/Old draft', '.local/share/Trash/directorysizes'],
  },
  {
    id: 'android-trashed',
    name: '',
    kind: 'trash',
    consequence: 'gone_for_good',
    paths: ['**/.trashed-#*-*'],
    takes: 'files',
    example: ['DCIM/Camera/.trashed-1700000000-IMG_1.jpg', 'DCIM/Camera/IMG_2.jpg'],
  },
];
