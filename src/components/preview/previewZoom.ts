/** An A4 page at its printed size, with its insets. Bars above the page align to this width. */
export const MAX_PAGE_VIEW_WIDTH = 826;

/** At 100% the page is as wide as the frame allows. */
export const DEFAULT_ZOOM_PERCENT = 100;
export const MIN_ZOOM_PERCENT = 50;
export const MAX_ZOOM_PERCENT = 300;

const ZOOM_STEPS = [
  MIN_ZOOM_PERCENT,
  75,
  DEFAULT_ZOOM_PERCENT,
  125,
  150,
  200,
  250,
  MAX_ZOOM_PERCENT,
];

export function getNextZoom(zoomPercent: number): number {
  return Math.min(MAX_ZOOM_PERCENT, ...ZOOM_STEPS.filter((step) => step > zoomPercent));
}

export function getPreviousZoom(zoomPercent: number): number {
  return Math.max(MIN_ZOOM_PERCENT, ...ZOOM_STEPS.filter((step) => step < zoomPercent));
}
