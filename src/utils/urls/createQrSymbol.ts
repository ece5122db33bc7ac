import { create } from 'qrcode';

export const QR_ERROR_CORRECTION_LEVEL = 'M';
export const QUIET_ZONE_MODULE_COUNT = 4;

/** Large enough for a print of 10 cm at 300 dpi. */
const MINIMUM_IMAGE_PIXEL_SIZE = 1_200;

export interface QrSymbol {
  text: string;
  /** Per side, without the quiet zone. */
  moduleCount: number;
}

/** Returns `null` if `url` exceeds the capacity of a QR code or contains a lone surrogate. */
export function createQrSymbol(url: string): QrSymbol | null {
  try {
    // Scanners guess the encoding of non-ASCII bytes, and end a URL at a space.
    const text = url.replace(/[^!-~]+/g, encodeURIComponent);
    const { modules } = create(text, { errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL });
    return { text, moduleCount: modules.size };
  } catch {
    return null;
  }
}

/** A whole number of pixels per module keeps the edges of a saved image sharp. */
export function getQrImagePixelSize({ moduleCount }: QrSymbol): number {
  const totalModuleCount = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  return Math.ceil(MINIMUM_IMAGE_PIXEL_SIZE / totalModuleCount) * totalModuleCount;
}
