import { getContrast } from 'color2k';
import fc from 'fast-check';

import { createPalette } from './createPalette';

function getLowestContrast(accent: string): number {
  const palette = createPalette(accent);
  const pairs = Object.values(palette).flatMap((surface) => [
    ...[surface.text, surface.muted, surface.accent].flatMap((color) => [
      [color, surface.background],
      [color, surface.tint],
    ]),
    [surface.onAccent, surface.accent],
    [surface.text, surface.highlight],
  ]);
  // A diagonal band draws the solid surface's text over the dark background too.
  pairs.push([palette.solid.muted, palette.dark.background]);
  return Math.min(...pairs.map(([color = '', background = '']) => getContrast(color, background)));
}

describe('createPalette', () => {
  it('keeps all text at a contrast of 4.5 or more under any accent', () => {
    const accents = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(accents, (accent) => getLowestContrast(accent) >= 4.5),
      { seed: 1, numRuns: 500, examples: [['#ffffff'], ['#000000'], ['#ffff00'], ['#777777']] },
    );
  });

  it('leaves an accent that is already readable unchanged', () => {
    expect(createPalette('#6200ee').paper.accent).toBe('#6200ee');
  });
});
