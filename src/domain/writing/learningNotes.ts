const UNFINISHED_NOTE =
  /\b(?:incomplete|unfinished|coursework|toward|expected|predicted|in progress|ongoing|candidate|withdr[ae]wn?|studying|pending|scheduled|booked|planned|awaiting|expired|lapsed|inactive|prep|some college|attended|deferred|ABD\b|credits|dropped out|no degree|part(?:ly|ially)?[ -]qualified|\d+ of \d+|exams? passed|not (?:yet )?(?:complete|finish|graduate|award|confer))/i;
/** "Coursework" and "expected" are usual in the bullets of a finished degree, so these are stricter. */
const UNFINISHED_STATEMENT =
  /\b(?:not (?:complete|finish|graduate)|no degree|withdrew|dropped out|left (?:after|before)|credits toward)/i;
const BEGINNER_NOTE =
  /\b(?:beginner|novice|elementary|currently learning|in progress)\b|\bbasics?\b(?! life)|\(learning\)|^learning (?!and\b|&|design|manage|disab|support)/i;
const LEARNING_STATEMENT =
  /\b(?:exposure to|familiar with|learn(?:ed|t|ing) about|shadow(?:ed|ing)|(?:currently|started|now|still) (?:learning|studying)|working towards?|teaching myself|no experience (?:in|of|with))\b|^(?:learning|studying) /i;

/** True when the title of a degree or certification says that it is not held. */
export function hasUnfinishedNote(title: string): boolean {
  return UNFINISHED_NOTE.test(title);
}

export function statesUnfinishedCourse(bulletText: string): boolean {
  return UNFINISHED_STATEMENT.test(bulletText);
}

export function isBeginnerSkill({ name, level = '' }: { name: string; level?: string }): boolean {
  return BEGINNER_NOTE.test(`${name} ${level}`);
}

/** True when the skills in `bulletText` are being learned or were only observed. */
export function describesLearning(bulletText: string): boolean {
  return LEARNING_STATEMENT.test(bulletText);
}
