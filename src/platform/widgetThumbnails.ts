import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { APP_GROUP, THUMBNAIL_DIRECTORY_NAME } from '../config/nativeIdentifiers';

/** Eight decoded thumbnails take 1 MB. iOS ends a widget extension at 30 MB. */
const THUMBNAIL_SIDE = 180;
const MAX_DECODED_SIDE = 640;

/** The iOS widget can read only the App Group's container. */
function getThumbnailDirectory(): Directory {
  const parent = Platform.OS === 'ios' ? Paths.appleSharedContainers[APP_GROUP] : Paths.document;
  if (!parent) throw new Error(`App Group "${APP_GROUP}" is missing from the app's entitlements`);
  return new Directory(parent, THUMBNAIL_DIRECTORY_NAME);
}

export function getThumbnailUri(fileName: string): string {
  return new File(getThumbnailDirectory(), fileName).uri;
}

export function listThumbnails(): string[] {
  const directory = getThumbnailDirectory();
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export function deleteThumbnail(fileName: string): void {
  new File(getThumbnailDirectory(), fileName).delete();
}

/** Saves the photo's centre square. expo-image shares its cache with the feed, so a photo is not downloaded twice. */
export async function saveThumbnail(imageUrl: string, fileName: string): Promise<void> {
  const photo = await Image.loadAsync(imageUrl, { maxWidth: MAX_DECODED_SIDE, maxHeight: MAX_DECODED_SIDE });
  // ImageRef measures in points, and the manipulator in pixels.
  const { width, height } = await ImageManipulator.manipulate(photo).renderAsync();
  const side = Math.min(width, height);
  const thumbnail = await ImageManipulator.manipulate(photo)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE })
    .renderAsync();
  const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });

  const directory = getThumbnailDirectory();
  directory.create({ idempotent: true });
  await new File(uri).move(new File(directory, fileName), { overwrite: true });
}
