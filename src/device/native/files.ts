import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PhotoOptions, PickedFile } from '../types';

function createPickedFile(uri: string, name: string, type: string): PickedFile {
  return { uri, name, sizeBytes: new File(uri).size, formPart: { uri, name, type } };
}

/** Re-encodes on the phone: the server cannot decode HEIC, and a full-size photo is slow to upload. */
async function convertPhoto(asset: ImagePicker.ImagePickerAsset, maxDimension: number): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxDimension) {
    context.resize(asset.width >= asset.height ? { width: maxDimension } : { height: maxDimension });
  }
  // JPEG would replace a logo's transparency with a solid colour.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  image.release();
  context.release();
  return createPickedFile(uri, `photo.${format}`, `image/${format}`);
}

async function launchPhotoPicker({
  source,
  maxCount = 1,
}: PhotoOptions): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error('The camera permission is denied.'), { code: 'camera_denied' });
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

export const files: FilePicker = {
  async pickPhotos(options) {
    const { assets } = await launchPhotoPicker(options);
    const photos: PickedFile[] = [];
    // One at a time: ten decoded 48-megapixel photos do not fit in memory together.
    for (const asset of assets ?? []) photos.push(await convertPhoto(asset, options.maxDimension ?? 2048));
    return photos;
  },

  async pickVideo() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'videos',
      // iOS records HEVC in a QuickTime container; this preset exports H.264 in MP4.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
    const asset = assets?.[0];
    return asset ? createPickedFile(asset.uri, 'video.mp4', 'video/mp4') : null;
  },

  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf' });
    const asset = assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, 'application/pdf') : null;
  },
};
