import { folder, megabytes, spread, type SampleFile } from './layout';

/** Projects with their outputs. The recent ones show what the seven-day rule holds back. */
export const projects: SampleFile[] = [
  ...webProject('storefront', 95, 12),
  ...folder('Developer/storefront/.next', 95, spread('cache/webpack/*.pack', ['0', '1', '2'], 4)),
  ...webProject('dashboard', 2, 7),
  ...folder('Developer/Trailhead', 21, {
    'Trailhead.xcodeproj/project.pbxproj': megabytes(0.04),
    ...spread('Trailhead/*.swift', ['Model', 'ContentView', 'Store', 'App'], 0.06),
    Podfile: "target 'Trailhead' do\n  pod 'Realm'\n  pod 'SnapKit'\nend\n",
    'Podfile.lock': 'PODS:\n  - Realm (10.50.0)\n  - SnapKit (5.7.1)\n',
    'Pods/Manifest.lock': 'PODS:\n  - Realm (10.50.0)\n  - SnapKit (5.7.1)\n',
    ...spread('Pods/*/lib*.a', ['Realm', 'SnapKit'], 4),
  }),
  ...folder('Developer/Pantry', 1, {
    'Pantry.xcodeproj/project.pbxproj': megabytes(0.02),
    ...spread('Pantry/*.swift', ['Model', 'ContentView', 'App'], 0.03),
  }),
  ...folder('Developer/logparse', 45, {
    'Cargo.toml': '[package]\nname = "logparse"\nversion = "0.3.0"\n',
    'Cargo.lock': 'version = 3\n',
    'src/main.rs': 'fn main() {}\n',
    'target/CACHEDIR.TAG': 'Signature: 8a477f597d28d172789f06886806bc55\n',
    ...spread('target/debug/deps/lib*.rlib', ['tokio', 'syn', 'serde', 'regex'], 9),
  }),
  ...folder('Developer/notes-android', 75, {
    'settings.gradle.kts': 'include(":app")\n',
    'app/build.gradle.kts': 'plugins { id("com.android.application") }\n',
    'app/src/main/kotlin/MainActivity.kt': 'class MainActivity\n',
    ...spread('app/build/intermediates/dex/*.dex', ['classes', 'classes2'], 5),
  }),
  ...folder('Developer/análisis-ventas', 110, {
    'requirements.txt': 'numpy\npandas\n',
    'informe.py': 'import pandas\n',
    '.venv/pyvenv.cfg': 'version = 3.12.4\n',
    ...spread('.venv/lib/python3.12/site-packages/*/_core.so', ['pandas', 'numpy'], 4),
  }),
];

function webProject(name: string, daysOld: number, size: number): SampleFile[] {
  const packages = ['next', 'typescript', 'react-dom', 'eslint', 'lodash', 'date-fns', 'postcss', 'react'];
  return folder(`Developer/${name}`, daysOld, {
    'package.json': JSON.stringify({ name, private: true, scripts: { build: 'next build' } }),
    'package-lock.json': JSON.stringify({ name, lockfileVersion: 3 }),
    ...spread('src/*.tsx', ['page', 'layout'], 0.02),
    'node_modules/.package-lock.json': JSON.stringify({ name, packages: {} }),
    ...spread('node_modules/*/dist/index.js', packages, size),
  });
}
