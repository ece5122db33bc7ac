import type { View } from 'react-native';

import type { PhotoLibraryService } from '../../src/types/deviceServices';

export interface FakePhotoLibrary extends PhotoLibraryService {
  /** The views that would have been captured. */
  savedImages: View[];
  isPermissionDenied: boolean;
  failsToSave: boolean;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const photoLibrary: FakePhotoLibrary = {
    savedImages: [],
    isPermissionDenied: false,
    failsToSave: false,
    saveViewImage: viewRef => {
      if (photoLibrary.isPermissionDenied) return Promise.resolve('permissionDenied');
      if (photoLibrary.failsToSave)
        return Promise.reject(new Error('Save rejected because failsToSave is true'));
      if (!viewRef.current) return Promise.reject(new Error('viewRef.current must be a view, received null'));
      photoLibrary.savedImages.push(viewRef.current);
      return Promise.resolve('saved');
    },
  };
  return photoLibrary;
}
