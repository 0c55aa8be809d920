export const FONT_FACE_NAMES = ['regular', 'bold', 'italic'] as const;

export type FontFaceName = (typeof FONT_FACE_NAMES)[number];

export interface ResumeFont {
  family: string;
  /** A name that fits a narrow tile. */
  label: string;
  category: 'sans-serif' | 'serif';
  packageName: string;
  /** The TTF file of each face, relative to the package. */
  files: Record<FontFaceName, string>;
}

function defineFont(family: string, label: string, category: ResumeFont['category']): ResumeFont {
  const filePrefix = family.replaceAll(' ', '');
  const getFilePath = (variant: string): string => `${variant}/${filePrefix}_${variant}.ttf`;
  return {
    family,
    label,
    category,
    packageName: `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`,
    files: {
      regular: getFilePath('400Regular'),
      bold: getFilePath('700Bold'),
      italic: getFilePath('400Regular_Italic'),
    },
  };
}

const DEFAULT_FONT = defineFont('Inter', 'Inter', 'sans-serif');

export const RESUME_FONTS: readonly ResumeFont[] = [
  DEFAULT_FONT,
  defineFont('Roboto', 'Roboto', 'sans-serif'),
  defineFont('Lato', 'Lato', 'sans-serif'),
  defineFont('Source Sans 3', 'Source', 'sans-serif'),
  defineFont('IBM Plex Sans', 'Plex', 'sans-serif'),
  defineFont('Lora', 'Lora', 'serif'),
  defineFont('PT Serif', 'PT Serif', 'serif'),
  defineFont('EB Garamond', 'Garamond', 'serif'),
];

/** Returns Inter when `family` is not bundled. */
export function getResumeFont(family: string): ResumeFont {
  return RESUME_FONTS.find((font) => font.family === family) ?? DEFAULT_FONT;
}
