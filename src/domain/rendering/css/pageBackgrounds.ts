import type { Design } from '../createDesign';
import { BAND_SURFACES } from '../headerSurfaces';

const FRAME_INSET = 22;
/** The sine of the angle between the diagonal band's gradient axis and the horizontal. */
const DIAGONAL_SLOPE = 0.5;

/** Background layers, topmost first. They are the only way to draw in the page margins. */
interface PageLayers {
  firstPage: string[];
  everyPage: string[];
}

function createRectangle(color: string, position: string, size: string): string {
  return `linear-gradient(${color},${color}) ${position}/${size} no-repeat`;
}

/** The fill of a band whose top edge is `offsetY` below the top of the paper. */
export function getBandImage({ traits, palette }: Design, offsetY: number): string | null {
  const surface = BAND_SURFACES[traits.header];
  if (!surface) return null;
  const { background, tint } = palette[surface];
  if (traits.header !== 'diagonalBand') return `linear-gradient(${background},${background})`;
  const start = (traits.headerAlign === 'right' ? 130 : 590) - offsetY * DIAGONAL_SLOPE;
  const colors = [background, tint, palette.dark.background];
  const [first, second, third] = traits.headerAlign === 'right' ? colors.reverse() : colors;
  return `linear-gradient(120deg,${first} ${start}px,${second} ${start + 0.5}px ${start + 64}px,${third} ${start + 64.5}px)`;
}

function getEdgeLayers({ traits, palette, page }: Design): PageLayers {
  const { accent, tint, background } = palette.paper;
  const topStrip = createRectangle(accent, '0 0', '100% 10px');
  switch (traits.pageEdge) {
    case 'none':
      return { firstPage: [], everyPage: [] };
    case 'top':
      return { firstPage: [topStrip], everyPage: [] };
    case 'topAndBottom':
      return {
        firstPage: [],
        everyPage: [topStrip, createRectangle(accent, '0 100%', '100% 10px')],
      };
    case 'left':
      return { firstPage: [], everyPage: [createRectangle(accent, '0 0', '16px 100%')] };
    case 'corner': {
      const triangles = `linear-gradient(225deg,${accent} 64px,${tint} 64.5px 104px,${background} 104.5px)`;
      return { firstPage: [`${triangles} 100% 0/160px 160px no-repeat`], everyPage: [] };
    }
    case 'frame': {
      const horizontalSize = `${page.width - 2 * FRAME_INSET}px 1.5px`;
      const verticalSize = `1.5px ${page.height - 2 * FRAME_INSET}px`;
      const corners = [
        `left ${FRAME_INSET}px top ${FRAME_INSET}px`,
        `right ${FRAME_INSET}px bottom ${FRAME_INSET}px`,
      ];
      const sides = corners.flatMap((corner) => [
        createRectangle(accent, corner, horizontalSize),
        createRectangle(accent, corner, verticalSize),
      ]);
      return { firstPage: [], everyPage: sides };
    }
  }
}

function getSidebarLayers({ traits: { sidebar }, palette }: Design): string[] {
  if (!sidebar || sidebar.fill === 'rule') return [];
  const color = palette[sidebar.fill].background;
  return [createRectangle(color, `${sidebar.side} top`, `${sidebar.width}px 100%`)];
}

/** The values of `background` for the whole sheet of paper. */
export function getPageBackgrounds(design: Design): { firstPage: string; otherPages: string } {
  const { background } = design.palette.paper;
  if (!design.canPaintMargins) return { firstPage: background, otherPages: background };

  const edgeLayers = getEdgeLayers(design);
  const bandImage = getBandImage(design, 0);
  // The layer overlaps the header, so that no seam shows between them.
  const bandLayers = bandImage
    ? [`${bandImage} 0 0/100% ${design.page.marginY + 2}px no-repeat`]
    : [];
  const commonLayers = [...edgeLayers.everyPage, ...getSidebarLayers(design), background];
  return {
    firstPage: [...bandLayers, ...edgeLayers.firstPage, ...commonLayers].join(','),
    otherPages: commonLayers.join(','),
  };
}
