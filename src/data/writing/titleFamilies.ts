/** Each pattern matches job titles that differ in wording and name one line of work. */
export const TITLE_FAMILIES: readonly RegExp[] = [
  /\bRN\b|\b(?:registered|staff|charge|ICU) nurse\b/i,
  /\b(?:software|back-?end|front-?end|full[ -]?stack|platform|devops|web|mobile|ios|android) (?:engineer|developer)|^(?:(?:senior|junior|lead|game) )*developer\b|\bprogrammer\b/i,
  /\b(?:data|reporting|insights?|analytics|BI|intelligence) analyst\b/i,
  /\b(?:financ(?:e|ial)|FP&A|budget|treasury) analyst\b/i,
  /\b(?:help ?desk|service desk|(?:IT|desktop|technical) support)\b/i,
  /\b(?:account executive|(?:sales|business) (?:development )?(?:representative|executive|consultant))\b/i,
  /\b(?:marketing|brand|SEO|social media) (?:coordinator|specialist|executive|manager)\b/i,
  /\b(?:HR|human resources|people) (?:coordinator|generalist|advisor|officer|manager|business partner)\b/i,
  /\b(?:UX|UI|product|interaction) designer\b/i,
  /\bcustomer (?:service|support|care) (?:advisor|agent|representative|specialist)\b/i,
];
