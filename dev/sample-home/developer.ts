import { folder, megabytes, numbers, plist, spread, type SampleFile } from './layout';

const XCODE = 'Library/Developer/Xcode';
const SIMULATORS = 'Library/Developer/CoreSimulator';
const SHUT_DOWN = 1;

/** What Xcode and the package managers keep. `home` is where the files are written. */
export function developerData(home: string): SampleFile[] {
  const derivedData = (project: string, hash: string, daysOld: number, size: number) =>
    folder(`${XCODE}/DerivedData/${project}-${hash}`, daysOld, {
      'info.plist': plist({ WorkspacePath: `${home}/Developer/${project}/${project}.xcodeproj` }),
      [`Build/Products/Debug-iphonesimulator/lib${project}.a`]: megabytes(size * 0.3),
      ...spread(
        `Build/Intermediates.noindex/${project}.build/*.o`,
        ['Model', 'ContentView', 'Store', 'App'],
        size * 0.5,
      ),
      ...spread('Index.noindex/DataStore/v5/records/*', numbers(10, 12), size * 0.2),
    });

  return [
    ...derivedData('Trailhead', 'bqzkfhwnxdeyrtacmvgjsplouiab', 21, 24),
    ...derivedData('Pantry', 'dxmwqpzjhtrkebnvaucysfgilocd', 1, 10),
    // Its project is gone.
    ...derivedData('WeatherDemo', 'fjtyclzurhxnwqkdagvmebsipoef', 240, 8),
    ...deviceSupport('iPhone15,2 17.5.1 (21F90)', 300, 12),
    ...deviceSupport('iPhone15,2 18.2 (22C152)', 30, 9),
    ...simulator('6F1C2A84-3B7D-4E59-9A10-C4D2E8B7F031', 'iPhone 15', 'iOS-17-5', 200, 9),
    ...simulator('B29E7D15-80AC-4F36-B5E4-17A9C03D6E82', 'iPhone 16 Pro', 'iOS-18-2', 25, 6),
    ...folder(SIMULATORS, 25, {
      'Devices/device_set.plist': plist({ Version: 0 }),
      'Caches/dyld/dyld_sim_shared_cache_arm64': megabytes(5),
    }),
    ...folder(`${XCODE}/Archives/2025-03-14/Trailhead 1.4.xcarchive`, 280, {
      'Info.plist': plist({ Name: 'Trailhead', ArchiveVersion: 2 }),
      'dSYMs/Trailhead.app.dSYM/Contents/Resources/DWARF/Trailhead': megabytes(4),
    }),
    ...folder('.npm/_cacache', 18, {
      ...spread('content-v2/sha512/*/7c/9e41d0', numbers(10, 24), 12),
      'index-v5/10/7c/9e41d0': '{}\n',
    }),
    ...folder('.gradle', 75, {
      'gradle.properties': 'org.gradle.caching=true\n',
      ...spread(
        'caches/modules-2/files-2.1/*/*.jar',
        ['kotlin-compiler', 'compose-ui', 'guava', 'okhttp'],
        11,
      ),
      'wrapper/dists/gradle-8.7-bin/bhs2wmbdwecv87pi65oeuq5iu/gradle-8.7-bin.zip': megabytes(5),
    }),
    ...folder(
      'Library/Caches/CocoaPods',
      60,
      spread('Pods/Release/*/*.a', ['Realm', 'Alamofire', 'SnapKit'], 6),
    ),
    ...folder('Library/Caches/pip', 110, spread('http-v2/a/*.body', numbers(4100, 8), 5)),
    ...folder('.cargo', 45, {
      'config.toml': '[net]\nretry = 3\n',
      ...spread(
        'registry/cache/index.crates.io-6f17d22bba15001f/*.crate',
        ['tokio-1.38.0', 'syn-2.0.66', 'serde-1.0.203'],
        4,
      ),
    }),
    ...folder(
      'Library/Caches/Homebrew',
      90,
      spread('downloads/*.bottle.tar.gz', ['ffmpeg-7.0', 'sqlite-3.46'], 4),
    ),
  ];
}

function deviceSupport(name: string, daysOld: number, size: number): SampleFile[] {
  const frameworks = ['UIKit', 'SwiftUI', 'Foundation', 'CoreData'];
  return folder(
    `${XCODE}/iOS DeviceSupport/${name}`,
    daysOld,
    spread('Symbols/System/Library/Frameworks/*.framework/*', frameworks, size),
  );
}

function simulator(udid: string, name: string, runtime: string, daysOld: number, size: number): SampleFile[] {
  return folder(`${SIMULATORS}/Devices/${udid}`, daysOld, {
    'device.plist': plist({
      UDID: udid,
      name,
      deviceType: `com.apple.CoreSimulator.SimDeviceType.${name.replaceAll(' ', '-')}`,
      runtime: `com.apple.CoreSimulator.SimRuntime.${runtime}`,
      state: SHUT_DOWN,
    }),
    ...spread('data/Library/*/store.db', ['Spotlight', 'Health', 'Keychains'], size),
  });
}
