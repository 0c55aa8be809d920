import type { TemplateTraits } from '@/types/template.types';

import type { SurfaceName } from './createPalette';

type HeaderSurfaces = Partial<Record<TemplateTraits['header'], SurfaceName>>;

/** The headers whose fill reaches the edges of the paper. */
export const BAND_SURFACES: HeaderSurfaces = {
  band: 'solid',
  diagonalBand: 'solid',
  darkBand: 'dark',
  tintBand: 'tint',
  ruledTintBand: 'tint',
};

/** Every header that has a fill. */
export const HEADER_SURFACES: HeaderSurfaces = {
  ...BAND_SURFACES,
  panel: 'solid',
  tintPanel: 'tint',
};
