/** Month names and abbreviations in English, German, French, Spanish, Portuguese, Italian and Dutch. */
export const MONTH_SPELLINGS: readonly string[] = [
  'january jan januar janvier janv enero ene janeiro gennaio januari',
  'february feb febr februar février févr febrero fevereiro fev febbraio februari',
  'march mar märz mär mars marzo março maart',
  'april apr avril avr abril abr aprile',
  'may mai mayo maio maggio mei',
  'june jun juni juin junio junho giugno',
  'july jul juli juillet juil julio julho luglio',
  'august aug août agosto augustus',
  'september sept sep septembre septiembre setembro settembre',
  'october oct oktober okt octobre octubre outubro ottobre',
  'november nov novembre noviembre novembro',
  'december dec dezember dez décembre déc diciembre dic dezembro dicembre',
];

export const SEASON_WORDS = 'spring|summers?|autumn|fall|winter|q[1-4]';

export const PRESENT_WORDS =
  "present day|presently|present|currently|current|now|today|ongoing|on-going|in progress|till date|to date|date|heute|aktuell|présent|aujourd['’]hui|actualidad|presente|atual|oggi|heden";

/** Words that only qualify the date next to them. */
export const DATE_LABEL_WORDS =
  'expected graduation|anticipated graduation|graduation date|graduation|graduated|graduating|expected|anticipated|class of|completed|issued|obtained|awarded|dates?|duration|period|from|since';
