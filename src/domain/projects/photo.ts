import { z } from 'zod';
import type { LocalDate } from '../local-date';

export type Photo = {
  id: string;
  projectId: string;
  fileName: string;
  caption: string;
  date: LocalDate;
  isCover: boolean;
};
export type PixelSize = { width: number; height: number };

export const captionSchema = z.string().trim();

const MAX_PHOTO_SIDE_PX = 1600;

/** Shrinks the longer side to 1600 px. Never enlarges. */
export function getStoredPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
