import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { PhotoLibraryService } from '../../types/deviceServices';

/** From Android 10, adding an image to the media store needs no permission. */
const ANDROID_10_API_LEVEL = 29;
const IOS_PERMISSION_ERROR_CODES: unknown[] = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

async function requestStoragePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL) return true;
  const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  return status === 'granted';
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && IOS_PERMISSION_ERROR_CODES.includes(error.code);
}

export const photoLibrary: PhotoLibraryService = {
  saveViewImage: async viewRef => {
    if (!(await requestStoragePermission())) return 'permissionDenied';

    const fileUri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    try {
      // iOS asks for add-only access here. Naming an album would require full access.
      await CameraRoll.saveAsset(fileUri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (isPermissionError(error)) return 'permissionDenied';
      throw error;
    } finally {
      releaseCapture(fileUri);
    }
  },
};
