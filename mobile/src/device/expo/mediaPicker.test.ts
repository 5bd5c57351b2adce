import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { mediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 2048;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const nativePicker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const ENCODED_URI = 'file:///cache/encoded.jpg';
const IMAGE_ASSET = { uri: 'file:///cache/original.heic', type: 'image' };
const image = { width: 8064, height: 6048, saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

async function pickCapture(exif: object) {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...IMAGE_ASSET, exif }] });
  const result = await mediaPicker.pickPhoto();
  return result.status === 'picked' ? result.media.capture : undefined;
}

beforeEach(() => {
  jest.resetAllMocks();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  context.resize.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockResolvedValue({ uri: ENCODED_URI });
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [IMAGE_ASSET] });
});

describe('a photo', () => {
  test('is a new JPEG, never the original that holds EXIF data', async () => {
    expect(await mediaPicker.pickPhoto()).toMatchObject({
      media: { uri: ENCODED_URI, extension: 'jpg', sizeBytes: 2048 },
    });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('is scaled down from 48 megapixels', async () => {
    await mediaPicker.pickPhoto();
    expect(context.resize).toHaveBeenCalledWith({ width: 3072, height: 2304 });
  });

  test('is cancelled when the picker is dismissed', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await mediaPicker.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  test('is denied without camera permission', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await mediaPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('is recovered after Android killed the process', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue({ assets: [IMAGE_ASSET] });
    expect(await mediaPicker.getPendingResult()).toMatchObject({ media: { uri: ENCODED_URI } });
  });
});

describe('EXIF data', () => {
  test.each([
    ['unsigned, from iOS', 33.9, 70.6],
    ['signed, from Android', -33.9, -70.6],
  ])('gives a southwestern position when degrees are %s', async (_name, lat, lng) => {
    const exif = { GPSLatitude: lat, GPSLatitudeRef: 'S', GPSLongitude: lng, GPSLongitudeRef: 'W' };
    expect(await pickCapture(exif)).toEqual({ position: { lat: -33.9, lng: -70.6 } });
  });

  test('gives no position when Android has zeroed it', async () => {
    expect(await pickCapture({ GPSLatitude: 0, GPSLongitude: 0 })).toEqual({});
  });

  test('gives only a wall time without a UTC offset', async () => {
    expect(await pickCapture({ DateTimeOriginal: '2024:04:13 06:42:10' })).toEqual({
      wallTime: { year: 2024, month: 4, day: 13, hour: 6, minute: 42, second: 10 },
    });
  });

  test('gives an instant with a UTC offset', async () => {
    const exif = { DateTimeOriginal: '2024:04:13 06:42:10', OffsetTimeOriginal: '-04:00' };
    expect(await pickCapture(exif)).toMatchObject({ timeMs: Date.parse('2024-04-13T10:42:10Z') });
  });

  test('gives no time when the camera’s clock was never set', async () => {
    expect(await pickCapture({ DateTimeOriginal: '0000:00:00 00:00:00' })).toEqual({});
  });
});

describe('action-camera media', () => {
  test('keeps a library video untranscoded, with its container’s extension', async () => {
    const asset = { uri: 'file:///cache/clip.mov', type: 'video', mimeType: 'video/quicktime' };
    nativePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    expect(await mediaPicker.pickActionCameraMedia('library')).toMatchObject({
      media: { uri: asset.uri, kind: 'video', extension: 'mov' },
    });
  });

  test('lets the document picker copy a file only on iOS', async () => {
    (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: null });
    await mediaPicker.pickActionCameraMedia('files');
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'ios' }),
    );
  });

  test.each([
    ['video/mp4', { media: { kind: 'video', uri: 'file:///cache/item' } }],
    ['image/jpeg', { media: { kind: 'image', uri: ENCODED_URI } }],
    ['video/x-msvideo', { status: 'unsupported' }],
  ])('handles %s from Files', async (mimeType, expected) => {
    const assets = [{ uri: 'file:///cache/item', mimeType }];
    (getDocumentAsync as jest.Mock).mockResolvedValue({ assets });
    expect(await mediaPicker.pickActionCameraMedia('files')).toMatchObject(expected);
  });
});
