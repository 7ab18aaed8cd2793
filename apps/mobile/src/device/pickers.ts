import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { adoptFile, type LocalFile } from './files.ts';

const MAX_PHOTO_EDGE_PIXELS = 2048;

export type PhotoSource = 'camera' | 'library';

export interface Pickers {
  /** Returns resized JPEG files, and none if the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalFile[] | 'permission-denied'>;
  /** Returns, once, the result of a picker during which Android destroyed the activity. */
  takePendingPhotos: (maxCount: number) => Promise<LocalFile[]>;
  /** Returns null if the user cancels. */
  pickFile: (contentTypes: string[]) => Promise<LocalFile | null>;
}

/** Also converts HEIC, which the server cannot decode. */
async function resizePhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return adoptFile(result.uri, 'photo.jpg', 'image/jpeg');
}

async function resizePhotos(
  assets: ImagePicker.ImagePickerAsset[] | null,
  maxCount: number,
): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // One at a time, because a decoded 50-megapixel photo takes 200 MB.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    photos.push(await resizePhoto(asset));
  }
  return photos;
}

export const expoPickers: Pickers = {
  async pickPhotos(source, maxCount) {
    // The system photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'permission-denied';
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return resizePhotos(assets, maxCount);
  },

  async takePendingPhotos(maxCount) {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? resizePhotos(result.assets, maxCount) : [];
  },

  async pickFile(contentTypes) {
    const { assets } = await getDocumentAsync({ type: contentTypes });
    const asset = assets?.[0];
    return asset === undefined ? null : adoptFile(asset.uri, asset.name, asset.mimeType ?? '');
  },
};
