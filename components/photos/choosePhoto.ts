import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_SIDE } from '@/core/photos/photo';

const JPEG_QUALITY = 0.7;

/** Gives the address of a temporary JPEG, small enough for a poor connection. */
export async function shrinkPhoto({
  uri,
  width,
  height,
}: {
  uri: string;
  width: number;
  height: number;
}): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) {
    context.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return saved.uri;
}

/** A shrunk photo from the system's picker, which needs no permission. Null if none is chosen. */
export async function choosePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? shrinkPhoto(assets[0]) : null;
}
