/** Each is refused itself. What is in it can be chosen. */
export const ROOTS =
  '/{,Users,home,root,Volumes,mnt,media,Applications,tmp,var/tmp,private/tmp,private/var/tmp}';

export const SYSTEM_PATHS = [
  '/{System,Library,private,cores,macOS Install Data}',
  '/{bin,sbin,usr,lib,lib32,lib64,libx32,etc,boot,efi,opt,var,snap,nix,gnu}',
  '/{dev,proc,sys,run,swapfile,swap.img,lost+found}',
];

/** What lies below these is temporary, on removable media, or a person's own, and so no system path. */
export const NOT_SYSTEM = [
  '{,/private}/{tmp,var/tmp,var/mobile,var/root}',
  // Beside each Mac user's temporary folder lie the system's own caches and databases, in `C`, `0` and `X`.
  '{,/private}/var/folders/*/*/T',
  '/{run/media,dev/shm,var/mnt,var/home,usr/home}',
];

/** In a home, each itself. So is each folder directly in `Library`. */
export const STANDARD_FOLDERS = [
  '{Desktop,Documents,Downloads,Pictures,Movies,Videos,Music,Public,Library,Applications,.Trash}',
  '{.cache,.config,.local,.local/share,.local/state,.var,.var/app,snap}',
];

/** In a home, with all that is in them. */
export const CREDENTIALS = [
  'Library/{Keychains,Accounts,MobileDevice/Provisioning Profiles,Ethereum/keystore}',
  '.local/share/{keyrings,kwalletd,uv/credentials,gem/credentials}',
  '.{ssh,gnupg,aws,azure,kube,password-store,pki,electrum,ethereum/keystore}',
  '.config/{gcloud,gh,sops,rclone,configstore,tuist/credentials,pypoetry/auth.toml,composer/auth.json}',
  '.{netrc,npmrc,yarnrc,yarnrc.yml,pypirc,git-credentials,gitconfig,docker/config.json}',
  '.{profile,bashrc,bash_profile,bash_history,zshrc,zshenv,zprofile,zsh_history}',
  '.{gradle/gradle.properties,m2/settings.xml,m2/settings-security.xml,ivy2/.credentials}',
  '.android/{debug.keystore,adbkey,adbkey.pub}',
  '.{cargo/credentials.toml,cargo/credentials,gem/credentials,bundle/config,composer/auth.json,hex/hex.config}',
  '.{rattler,conan2,pub-cache,pulumi}/credentials.json',
  '.{expo/state.json,terraform.d/credentials.tfrc.json,ollama/id_ed25519,microsoft/usersecrets}',
  '.cache/huggingface/{token,stored_tokens}',
];
