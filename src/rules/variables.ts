/** A variable can point anywhere, so its folder counts only if it has the tool's own layout. */
export interface Layout {
  /** The folder must hold this, */
  has: string;
  /** or have such a name. */
  orNamed?: RegExp;
  /** Where the folder goes whole, or entry by entry: it must hold nothing else. */
  only?: string;
  /** The folder takes the place of this one in every rule. */
  standsFor?: string;
}

const HEX_PAIRS = '??,README,trim.txt';

/** The variables that move a tool's store. A profile's paths use them as `$NAME`. */
export const VARIABLES: Record<string, Layout> = {
  XDG_CACHE_HOME: { standsFor: '~/.cache', has: '{,fontconfig/}CACHEDIR.TAG', orNamed: /cache/i },
  XDG_CONFIG_HOME: { standsFor: '~/.config', has: 'user-dirs.dirs', orNamed: /config/i },
  XDG_DATA_HOME: { standsFor: '~/.local/share', has: 'recently-used.xbel', orNamed: /share|data/i },
  XDG_STATE_HOME: { standsFor: '~/.local/state', has: 'cabal/store', orNamed: /state/i },
  TMPDIR: { standsFor: '/tmp', has: 'metro-*' },

  TUIST_XDG_CACHE_HOME: { has: 'tuist/{Binaries,Manifests}' },
  SWIFTLY_TOOLCHAINS_DIR: { has: '*/usr/bin/swift' },
  CP_HOME_DIR: { has: '{cache/Pods,repos/trunk}' },
  CP_CACHE_DIR: { has: 'Pods/VERSION' },
  CP_REPOS_DIR: { has: 'trunk/CocoaPods-version.yml' },

  npm_config_cache: { has: '_cacache' },
  YARN_CACHE_FOLDER: { has: 'v#/{.tmp,npm-*}' },
  YARN_GLOBAL_FOLDER: { has: 'cache/*-npm-*.zip' },
  PNPM_HOME: { has: 'store/v#*/files' },
  BUN_INSTALL: { has: 'bin/bun' },
  COREPACK_HOME: { has: 'v1/{npm,pnpm,yarn}' },
  npm_config_devdir: { has: '#*/installVersion' },
  ELECTRON_BUILDER_CACHE: { has: '{nsis/nsis,winCodeSign/winCodeSign,appimage/appimage,fpm/fpm}-*' },
  DENO_DIR: { has: '{dep_analysis_cache*,remote/https,deps/https}' },
  PLAYWRIGHT_BROWSERS_PATH: { has: '*/INSTALLATION_COMPLETE' },
  CYPRESS_CACHE_FOLDER: { has: '#*/Cypress*' },
  PUPPETEER_CACHE_DIR: { has: '{chrome*,firefox}/{linux,mac}*-*' },
  NVM_DIR: { has: 'nvm.sh' },
  FNM_DIR: { has: 'node-versions/*/installation' },
  VOLTA_HOME: { has: 'tools/inventory' },
  FIREBASE_EMULATORS_PATH: { has: '*-emulator-*' },

  GRADLE_USER_HOME: { has: '{caches/{modules-2,jars-#*},wrapper/dists}' },
  MAVEN_USER_HOME: { has: 'wrapper/dists' },
  COURSIER_CACHE: { has: 'https/repo1.maven.org' },
  KONAN_DATA_DIR: { has: 'kotlin-native-prebuilt-*' },
  SDKMAN_DIR: { has: 'bin/sdkman-init.sh' },
  ANDROID_USER_HOME: { has: '{adbkey,debug.keystore,avd/*.avd}' },
  ANDROID_AVD_HOME: { has: '*.avd/config.ini' },
  ANDROID_HOME: { has: '{platform-tools,cmdline-tools,licenses/android-sdk-license}' },

  PIP_CACHE_DIR: { has: '{http-v2,selfcheck,http/?/?}' },
  UV_CACHE_DIR: { has: 'CACHEDIR.TAG', only: '{CACHEDIR.TAG,.gitignore,.lock,.tmp*,*-v#*}' },
  UV_PYTHON_INSTALL_DIR: { has: '{cpython,pypy}-#*-*-*/bin' },
  POETRY_CACHE_DIR: { has: 'cache/repositories' },
  POETRY_VIRTUALENVS_PATH: { has: '*-py#*/pyvenv.cfg' },
  WORKON_HOME: { has: '*/pyvenv.cfg' },
  PDM_CACHE_DIR: { has: 'metadata/package_meta*' },
  HATCH_DATA_DIR: { has: 'env/virtual' },
  PIPX_HOME: { has: '{venvs,shared/pyvenv.cfg}' },
  CONDA_PKGS_DIRS: { has: 'urls.txt' },
  PIXI_CACHE_DIR: { has: 'pkgs/*/info' },
  RATTLER_CACHE_DIR: { has: 'pkgs/*/info' },
  PYENV_ROOT: { has: 'shims' },
  PRE_COMMIT_HOME: { has: 'db.db', only: '{db.db,README,.lock,repo*,patch*}' },
  PYINSTALLER_CONFIG_DIR: { has: 'pyinstaller/bincache*' },

  CARGO_HOME: { has: '{registry/{CACHEDIR.TAG,*/index.crates.io-*},.package-cache}' },
  RUSTUP_HOME: { has: 'toolchains/*/bin/rustc' },
  SCCACHE_DIR: { has: '?/?', only: '{?,preprocessor}' },
  GOCACHE: { has: 'trim.txt', only: `{${HEX_PAIRS},testexpire.txt,fuzz}` },
  GOLANGCI_LINT_CACHE: { has: 'trim.txt', only: `{${HEX_PAIRS}}` },
  GOMODCACHE: { has: 'cache/download', only: '{cache,?*.{com,org,io,in,dev,net,cc,co,tools,sh,me,land}}' },
  GOPATH: { has: 'pkg/mod/cache/download', standsFor: '~/go' },
  CCACHE_DIR: { has: '?/stats' },
  CONAN_HOME: { has: 'p/cache.sqlite3' },
  VCPKG_DEFAULT_BINARY_CACHE: { has: '??/*.zip', only: '??' },
  BAZELISK_HOME: { has: 'downloads/{sha256,bazelbuild}' },
  ZIG_GLOBAL_CACHE_DIR: { has: 'h/timestamp', only: '{?,tmp}' },
  PLATFORMIO_CORE_DIR: { has: 'appstate.json' },

  GEM_HOME: { has: 'specifications/*.gemspec' },
  BUNDLE_USER_CACHE: { has: 'compact_index' },
  RBENV_ROOT: { has: 'shims' },
  COMPOSER_CACHE_DIR: { has: 'repo/https---*' },
  COMPOSER_HOME: { has: 'cache/repo/https---*' },
  PUB_CACHE: { has: 'hosted/pub.*' },
  FVM_CACHE_PATH: { has: 'versions/*/bin/flutter' },
  HEX_HOME: { has: 'packages/hexpm' },
  MIX_INSTALL_DIR: { has: 'elixir-*-erts-*' },
  REBAR_CACHE_DIR: { has: 'hex/hexpm' },
  CABAL_DIR: { has: 'packages/hackage.haskell.org' },
  STACK_ROOT: { has: 'pantry/pantry.sqlite3' },
  GHCUP_INSTALL_BASE_PREFIX: { has: '.ghcup/bin' },
  OPAMROOT: { has: 'download-cache/{md5,sha256,sha512}' },
  JULIA_DEPOT_PATH: { has: 'compiled/v#.*' },
  RENV_PATHS_CACHE: { has: 'v#/*R-#*', only: 'v#' },
  PERL_CPANM_HOME: { has: 'work/*/build.log' },
  MISE_DATA_DIR: { has: 'shims' },
  ASDF_DATA_DIR: { has: 'shims' },

  LIMA_HOME: { has: '*/lima.yaml' },
  COLIMA_HOME: { has: '_lima' },
  MINIKUBE_HOME: { has: '{,.minikube/}cache/{preloaded-tarball,kic,iso}' },
  KUBECACHEDIR: { has: 'discovery/*/servergroups.json' },
  HELM_CACHE_HOME: { has: 'repository/*-index.yaml' },
  TF_PLUGIN_CACHE_DIR: { has: 'registry.{terraform.io,opentofu.org}' },
  PULUMI_HOME: { has: 'plugins/resource-*' },
  VAGRANT_HOME: { has: 'setup_version' },
  TART_HOME: { has: 'cache/{OCIs,IPSWs}' },
  HOMEBREW_CACHE: { has: 'api/formula*.json' },
  CLOUDSDK_CONFIG: { has: 'active_config' },
  AZURE_CONFIG_DIR: { has: 'azureProfile.json' },
  SONAR_USER_HOME: { has: 'cache/*/sonar-*.jar' },
  TRIVY_CACHE_DIR: { has: 'db/trivy.db', only: '{db,java-db,fanal,policy,vex}' },

  HF_HOME: { has: '{hub/{models,datasets,spaces}--*,xet}' },
  HF_HUB_CACHE: { has: '{models,datasets,spaces}--*' },
  TORCH_HOME: { has: 'hub/checkpoints' },
  KERAS_HOME: { has: 'keras.json' },
  OLLAMA_MODELS: { has: 'blobs/sha256*', only: '{blobs,manifests}' },
  WANDB_CACHE_DIR: { has: 'artifacts/obj' },
};
