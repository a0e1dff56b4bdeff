import { folder, megabytes, numbers, plist, spread, type SampleFile } from './layout';

/** Installed apps with their data, and the data of apps that are gone. */
export const apps: SampleFile[] = [
  ...bundle('Sketchpad', 'com.example.sketchpad', '4.2.1', 8),
  ...libraryData('com.example.sketchpad', 14, { cache: 7, support: 3 }),
  ...bundle('Tunebox', 'com.example.tunebox', '2.0', 5),
  ...libraryData('com.example.tunebox', 2, { cache: 4, support: 1 }),
  ...bundle('Café Timer', 'com.example.cafetimer', '1.3', 2),
  ...folder('Library/Containers/com.example.cafetimer/Data', 160, {
    'Library/Caches/sounds.cache': megabytes(1.5),
    'Library/Application Support/timers.db': megabytes(0.2),
  }),

  ...bundle('Google Chrome', 'com.google.Chrome', '131.0.6778.86', 6),
  ...folder(
    'Library/Caches/Google/Chrome/Default',
    12,
    spread('Cache/Cache_Data/f_000*', numbers(100, 20), 13),
  ),
  ...folder('Library/Application Support/Google/Chrome/Default', 12, {
    Bookmarks: '{ "version": 1 }\n',
    History: megabytes(0.8),
  }),
  ...bundle('Firefox', 'org.mozilla.firefox', '133.0', 4),
  ...folder(
    'Library/Caches/Firefox/Profiles/k3x9q2ab.default-release',
    40,
    spread('cache2/entries/*', numbers(7300, 12), 6),
  ),
  ...bundle('Slack', 'com.tinyspeck.slackmacgap', '4.41.97', 3),
  ...folder('Library/Application Support/Slack', 16, {
    ...spread('Cache/Cache_Data/f_000*', numbers(200, 8), 4),
    'GPUCache/data_1': megabytes(0.3),
    'Local Storage/leveldb/000003.log': megabytes(0.1),
  }),

  ...libraryData('com.example.clipstudio', 410, { cache: 5, support: 11 }),
  ...libraryData('org.example.ledger', 220, { cache: 2, support: 4 }),
  ...folder('Library/Containers/net.example.podcatcher/Data', 530, {
    'Library/Application Support/episodes.db': megabytes(3),
  }),
  ...folder('.var/app/org.example.Inkwell', 300, { 'data/brushes.db': megabytes(0.9) }),

  ...folder('Library/Logs', 50, {
    'Sketchpad/render.log': megabytes(1.2),
    'DiagnosticReports/Sketchpad-2025-06-02-101500.ips': megabytes(0.1),
  }),
  // It lies among the caches, but holds the state of iCloud's sync.
  ...folder('Library/Caches/CloudKit', 30, { 'CloudKitMetadata.db': megabytes(0.6) }),
];

function bundle(name: string, id: string, version: string, size: number): SampleFile[] {
  return folder(`Applications/${name}.app/Contents`, 120, {
    'Info.plist': plist({
      CFBundleIdentifier: id,
      CFBundleName: name,
      CFBundleExecutable: name,
      CFBundlePackageType: 'APPL',
      CFBundleShortVersionString: version,
    }),
    [`MacOS/${name}`]: megabytes(size * 0.7),
    'Resources/Assets.car': megabytes(size * 0.3),
  });
}

function libraryData(id: string, daysOld: number, size: { cache: number; support: number }): SampleFile[] {
  return folder('Library', daysOld, {
    ...spread(`Caches/${id}/fsCachedData/*`, numbers(5100, 6), size.cache),
    ...spread(`Application Support/${id}/*.db`, ['Library', 'Presets'], size.support),
    [`Preferences/${id}.plist`]: plist({ LastWindow: id }),
    [`Saved Application State/${id}.savedState/data.data`]: megabytes(0.05),
  });
}
