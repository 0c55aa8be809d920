/**
 * Declarations that make a pseudo-element a horizontal rule. A border would be snapped to device
 * pixels, and the preview's page breaks would then depend on the screen's pixel ratio.
 */
export function declareRule(thickness: number, background: string): string {
  return `content:"";display:block;height:${thickness}px;background:${background}`;
}

/** Declarations for a pseudo-element with two thin lines, `thickness` apart at their outer edges. */
export function declareDoubleRule(thickness: number, color: string): string {
  return `${declareRule(thickness, 'none')};border:solid ${color};border-width:1px 0;box-sizing:border-box`;
}

/** A font size with a whole-pixel line height. */
export function declareFontSize(fontSize: number, lineHeightRatio: number): string {
  return `font-size:${fontSize.toFixed(2)}px;line-height:${Math.round(fontSize * lineHeightRatio)}px`;
}

/** Quotes one line of user text, so that it can end neither the string nor the `<style>` element. */
export function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/** Extractors read a wider letter spacing as spaces between the letters. */
export const CAPITALS = 'text-transform:uppercase;letter-spacing:.05em';
