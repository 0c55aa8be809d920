export const SPOKEN_LANGUAGES = `
  afrikaans albanian amharic arabic armenian asl basque bengali bosnian bsl bulgarian burmese cantonese
  catalan chinese creole croatian czech danish dutch english estonian farsi filipino finnish french
  gaelic georgian german greek gujarati hausa hebrew hindi hmong hungarian icelandic igbo indonesian
  irish italian japanese kannada kazakh khmer korean kurdish latin latvian lithuanian malay malayalam
  mandarin marathi nepali norwegian pashto persian polish portuguese punjabi romanian russian serbian
  sinhala slovak slovenian somali spanish swahili swedish tagalog tamil telugu thai turkish twi
  ukrainian urdu vietnamese welsh xhosa yoruba zulu deutsch englisch français anglais español inglés
`;

/** Words of a skill or language level, such as "Full professional proficiency". */
export const LEVEL_WORDS = `
  native fluent bilingual conversational basic basics beginner novice elementary intermediate advanced
  expert proficient proficiency competent skilled skillful experienced familiar good very excellent
  professional working full limited upper lower mother tongue speaker business level highly or fluency
  a1 a2 b1 b2 c1 c2
`;
