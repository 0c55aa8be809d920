import type { ImageSourcePropType } from 'react-native';

import { getTemplate } from '.';
import { THUMBNAIL_ASSETS } from './thumbnailAssets';

/** The first page of a sample resume, in A4 proportions. An unknown `id` gives the default's. */
export function getTemplateThumbnail(id: string): ImageSourcePropType {
  const thumbnail = THUMBNAIL_ASSETS[getTemplate(id).id];
  if (!thumbnail) throw new Error(`Template "${id}" has no thumbnail. Run render:thumbnails.`);
  return thumbnail;
}
