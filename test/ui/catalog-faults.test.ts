import { describe, expect, it } from 'vitest';
import { catalogFaults } from '../../scripts/catalog-faults';

const FILES = '{n, plural, one {# file} other {# files}}';

const faultsOf = (language, message, translation) =>
  catalogFaults({ id: { message } }, { id: { message, translation } }, language).map((fault) =>
    fault.replace(`“${message}” `, ''),
  );

describe('the check of a catalog', () => {
  it('names messages that are not extracted, and ones that the source no longer has', () => {
    const source = { added: { message: 'Run' }, back: { message: 'Undo' } };
    const catalog = {
      gone: { message: 'Stop', translation: 'Stopp' },
      back: { message: 'Undo', translation: 'Widerrufen', obsolete: true },
    };
    expect(catalogFaults(source, catalog, 'de')).toEqual([
      '“Stop” is obsolete',
      '“Undo” is not extracted',
      '“Run” is not extracted',
    ]);
  });

  it.each([
    ['de', 'Run', '', ['is not translated']],
    ['de', 'Add {name}', '{Name} hinzufügen', ['lacks {name}', 'adds {Name}']],
    ['de', '<0>{used}</0> used', '<0>{used} belegt', ['lacks </0>']],
    ['de', 'Add {name}', '{name hinzufügen', [expect.stringContaining('is malformed')]],
    ['de', FILES, '{n} Dateien', ['lacks {n, plural}', 'adds {n}', 'lacks #']],
    ['fr', '{tool} cache', "Cache d'{tool} de l'app", ['lacks {tool}']],
    ['fr', FILES, '{n, plural, one {# fichier} other {# fichiers}}', [expect.stringContaining('“many”')]],
    ['ru', FILES, '{n, plural, one {один файл} few {# файла} many {# файлов} other {# файла}}', ['lacks #']],
    ['de', FILES, '{n, plural, one {eine Datei} other {# Dateien}}', []],
    ['ja', FILES, '{n, plural, other {#個のファイル}}', []],
  ])('judges %s for %j written as %j', (language, message, translation, faults) => {
    expect(faultsOf(language, message, translation)).toEqual(faults);
  });
});
