import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { readCaptureMetadata } from '../exif';
import {
  ACTION_CAMERA_MIME_TYPES,
  createVideoResult,
  getStoredImageSize,
  JPEG_QUALITY,
} from '../mediaFormats';
import type { MediaPicker, PickResult } from '../mediaPicker';

/** Encodes the decoded pixels, which converts HEIC and leaves out every EXIF tag. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const resized = await context.resize(getStoredImageSize(original)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return uri;
  } finally {
    context.release();
  }
}

async function createImageResult(sourceUri: string, exif?: unknown): Promise<PickResult> {
  const uri = await encodeJpeg(sourceUri);
  const capture = readCaptureMetadata(exif);
  return {
    status: 'picked',
    media: { uri, kind: 'image', extension: 'jpg', sizeBytes: new File(uri).size, capture },
  };
}

async function convertPickerResult(result: ImagePicker.ImagePickerResult): Promise<PickResult> {
  const asset = result.assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  return asset.type === 'video'
    ? createVideoResult(asset.uri, asset.mimeType, new File(asset.uri).size)
    : createImageResult(asset.uri, asset.exif);
}

async function pickFromFiles(): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    type: ACTION_CAMERA_MIME_TYPES,
    // Android would copy the whole clip on the UI thread. File reads its content URI instead.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  const asset = assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  return asset.mimeType?.startsWith('image/')
    ? createImageResult(asset.uri)
    : createVideoResult(asset.uri, asset.mimeType, new File(asset.uri).size);
}

// The system library picker runs outside the app on both platforms and needs no permission.
async function pickFromLibrary(mediaTypes: ImagePicker.MediaType[]): Promise<PickResult> {
  return convertPickerResult(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes,
      exif: true,
      shouldDownloadFromNetwork: true,
    }),
  );
}

export const mediaPicker: MediaPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    return convertPickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },
  pickPhoto: () => pickFromLibrary(['images']),
  pickActionCameraMedia: (source) =>
    source === 'files' ? pickFromFiles() : pickFromLibrary(['videos', 'images']),
  async getPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`image picker failed with code ${result.code}`);
    }
    return result ? convertPickerResult(result) : { status: 'cancelled' };
  },
};
