import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic';
import { EBGaramond_700Bold } from '@expo-google-fonts/eb-garamond/700Bold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_400Regular_Italic } from '@expo-google-fonts/lato/400Regular_Italic';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { PTSerif_400Regular } from '@expo-google-fonts/pt-serif/400Regular';
import { PTSerif_400Regular_Italic } from '@expo-google-fonts/pt-serif/400Regular_Italic';
import { PTSerif_700Bold } from '@expo-google-fonts/pt-serif/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_400Regular_Italic } from '@expo-google-fonts/source-sans-3/400Regular_Italic';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';

import { getResumeFont, type FontFaceName } from '@/data/resumeFonts';

type FontAssets = Record<FontFaceName, number>;

/** Metro bundles only the assets that are imported by a literal path. */
const FONT_ASSETS: Record<string, FontAssets> = {
  Inter: { regular: Inter_400Regular, bold: Inter_700Bold, italic: Inter_400Regular_Italic },
  Roboto: { regular: Roboto_400Regular, bold: Roboto_700Bold, italic: Roboto_400Regular_Italic },
  Lato: { regular: Lato_400Regular, bold: Lato_700Bold, italic: Lato_400Regular_Italic },
  'Source Sans 3': {
    regular: SourceSans3_400Regular,
    bold: SourceSans3_700Bold,
    italic: SourceSans3_400Regular_Italic,
  },
  'IBM Plex Sans': {
    regular: IBMPlexSans_400Regular,
    bold: IBMPlexSans_700Bold,
    italic: IBMPlexSans_400Regular_Italic,
  },
  Lora: { regular: Lora_400Regular, bold: Lora_700Bold, italic: Lora_400Regular_Italic },
  'PT Serif': {
    regular: PTSerif_400Regular,
    bold: PTSerif_700Bold,
    italic: PTSerif_400Regular_Italic,
  },
  'EB Garamond': {
    regular: EBGaramond_400Regular,
    bold: EBGaramond_700Bold,
    italic: EBGaramond_400Regular_Italic,
  },
};

export function getFontAssets(family: string): FontAssets {
  const assets = FONT_ASSETS[getResumeFont(family).family];
  if (!assets) throw new Error(`FONT_ASSETS has no entry for family "${family}".`);
  return assets;
}
