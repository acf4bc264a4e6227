import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Unsent photos and saved areas are the organization's, and stay out of the user's own iCloud backup.
 * AsyncStorage sees to its own files, and on Android the manifest turns backups off.
 */
export async function keepOutOfCloudBackup(folder: string): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const directory = new Directory(Paths.document, folder);
  directory.create({ idempotent: true });
  // The library puts the scheme back, and encodes nothing.
  await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}
