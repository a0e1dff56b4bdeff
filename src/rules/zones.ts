import { KIND_OF_EXTENSION } from '../model/file-kind';

/** Documents and Desktop, as Linux desktops and people name them. macOS keeps the English names on disk. */
export const DOCUMENTS = [
  '~/documents',
  '**/{Documents,My Documents,Dokumente,Documentos,Documenti,Documenten,Dokumenty,Dokument,Dokumenter}',
  '**/{Asiakirjat,Belgeler,Dokumentumok,Documente,Документы,Документи,Έγγραφα,المستندات,مستندات}',
  '**/{ドキュメント,書類,문서,文档,文稿}',
  '**/{Desktop,Schreibtisch,Bureau,Escritorio,Área de {Trabalho,trabalho},Scrivania,Bureaublad,Pulpit}',
  '**/{Skrivbord,Skrivebord,Työpöytä,Masaüstü,Plocha,Asztal,Рабочий стол,Стільниця,سطح المكتب}',
  '**/{デスクトップ,바탕화면,바탕 화면,桌面}',
];

export const SYNCED = [
  '**/Library/{Mobile Documents,CloudStorage}',
  '~/{Dropbox,Dropbox (*),OneDrive,OneDrive - *,Nextcloud,ownCloud,Google Drive,iCloud Drive,Box Sync}',
  '~/{pCloudDrive,MEGA,MEGAsync,Seafile,SynologyDrive,Yandex.Disk,Insync,Tresorit}',
];

/** What a sync client leaves at the top of a folder that it keeps in step. */
export const SYNC_MARKERS = [
  '.stfolder',
  '.dropbox.cache',
  '.sync/ID',
  '.{owncloud,nextcloud}sync.log',
  '.csync_journal.db',
  '{.,._}sync_*.db',
  '.tmp.drive{upload,download}',
  '.SynologyWorkingDirectory',
  '.megaignore',
  '.849C9593-D756-4E56-8D6E-42412F2A707B',
];

/** In a home, `.dropbox` is a folder of settings. Only the file marks a synced folder. */
export const SYNC_MARKER_FILES = ['.dropbox', '.stignore'];

/** Folders that the system shows as one file. */
export const PACKAGES = [
  '**/?*.{app,appex,xpc,framework,bundle,plugin,kext,prefpane,saver,qlgenerator,mdimporter,workflow}',
  '**/?*.{photoslibrary,aplibrary,musiclibrary,tvlibrary,imovielibrary,fcpbundle,logicx,band,lrdata}',
  '**/?*.{xcodeproj,xcworkspace,xcarchive,xcappdata,xctest,playground,swiftpm,docset,dSYM,xcresult}',
  '**/?*.{pages,numbers,key,rtfd,scptd,download,mpkg,sparsebundle,backupbundle,vmwarevm,pvm,utm}',
];

/** Installed programs and tools' stores, beyond those that the profiles' paths lead through. */
export const TOOL_FOLDERS = [
  '**/{node_modules,bower_components,site-packages,dist-packages,steamapps,app.asar.unpacked}',
  '**/{pyvenv.cfg,conda-meta,resources.pak}/..',
  '**/{resources/app/package.json/..,resources/app.asar/../..,bin/internal/engine.version/../../..,pkg/mod/cache/..}',
  '~/{Library/{Developer,Android,pnpm,Unity,Arduino15},Android/Sdk,fvm,Applications}',
  '/Applications',
  '**/Android/{data,obb}',
];

/** Where apps keep their own files. So does any hidden folder in a location. */
export const APP_DATA = ['~/{Library,snap,.?*}'];

export const TRASH = ['**/{.Trash,.Trashes,.Trash-#*,$RECYCLE.BIN,.trashed-#*}', '~/.local/share/Trash'];

export const REPOSITORIES = ['**/.{git,hg,svn,jj}/..'];

/** Files that make a folder a project, beyond those that the profiles of project outputs ask for first. */
export const PROJECT_MARKERS = ['{go.mod,setup.py,Gemfile,Makefile,meson.build,*.sln}'];

export const MEDIA = [...KIND_OF_EXTENSION]
  .filter(([, kind]) => kind === 'picture' || kind === 'video' || kind === 'audio')
  .map(([extension]) => `**/*.${extension}`);
