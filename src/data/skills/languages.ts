import type { SkillField } from '@/types/keyword.types';

export const languages: SkillField = {
  language: `
    ?English, Spanish, French, German, Italian, Portuguese, Dutch, Russian, Ukrainian, !Polish
    Czech, Slovak, Hungarian, Romanian, Bulgarian, Greek, Turkish, Arabic, Hebrew, Farsi|Persian
    Urdu, Hindi, Punjabi, Bengali, Gujarati, Tamil, Telugu, Marathi, Malayalam, Kannada, Nepali
    Mandarin|Mandarin Chinese, Cantonese, Chinese, Japanese, Korean, Vietnamese, Thai
    Indonesian|Bahasa Indonesia, Malay, Tagalog|Filipino, Khmer, Hmong, Burmese, Swahili, Somali
    Amharic, Yoruba, Afrikaans, Zulu, Swedish, Norwegian, Danish, Finnish, Welsh, Catalan, Serbian
    Croatian, Lithuanian, Latvian, Estonian, Armenian, Pashto, Dari, Haitian Creole
    American Sign Language|ASL, British Sign Language|BSL, sign language
  `,
};
