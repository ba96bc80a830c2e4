import type { PixelSize } from '../../domain/projects/photo';

/** The functions that return URIs return none when the user cancels. */
export type PhotoPicker = {
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<string[]>;
  pickFromLibrary: () => Promise<string[]>;
  /** Returns the result that arrived after Android destroyed the app behind the picker. */
  getPendingPhotos: () => Promise<string[]>;
};

/** Writes an upright JPEG without metadata to a temporary file and returns its URI. */
export type JpegEncoder = (
  sourceUri: string,
  getOutputSize: (sourceSize: PixelSize) => PixelSize,
) => Promise<string>;
