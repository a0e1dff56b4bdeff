import { cacheDirectory, deleteAsync, makeDirectoryAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import Share from 'react-native-share';
import type { Platform } from '../../ui/platform';

export const shareExport: Platform['saveExport'] = async ({ name, mimeType, text }) => {
  // On Android, react-native-share hands other apps only files in the cache.
  const folder = `${cacheDirectory}exports`;
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  await deleteAsync(folder, { idempotent: true });
  await makeDirectoryAsync(folder);
  const url = `${folder}/${encodeURIComponent(name)}`;
  await writeAsStringAsync(url, text);
  await Share.open({ url, type: mimeType, failOnCancel: false });
};
