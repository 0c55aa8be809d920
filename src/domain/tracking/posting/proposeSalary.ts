import { findFirstValue, findLabeledValue, getHeaderLines, splitSegments } from './postingLines';

const SALARY_LABEL = /^(?:base )?(?:salary|pay|compensation|wage|rate)(?: range| rate)?$/i;
const AMOUNT = String.raw`\d[\d,]{0,9}(?:\.\d\d?)?k?(?:/(?:yr|hr))?`;
const PAY_PERIOD = ' (?:an?|per) (?:year|annum|month|day|hour)';
const SALARY_RANGE = new RegExp(
  `[$£€]${AMOUNT} ?(?:[–—-]|to) ?[$£€]?${AMOUNT}(?![\\dmb]| [mb]illion)(?:${PAY_PERIOD})?`,
  'i',
);
/** Job boards show one amount as a header segment of its own. */
const SINGLE_AMOUNT = new RegExp(`^(?:from |up to )?[$£€]${AMOUNT}${PAY_PERIOD}$`, 'i');
const OTHER_PAYMENT = /\b(?:bonus|budget|stipend|allowance|relocation|revenue|deals?|quota)\b/i;

/** The first range of `line`, unless its clause is about another payment. "Plus bonus" is not. */
function findSalaryRange(line: string): string | undefined {
  const match = SALARY_RANGE.exec(line);
  if (!match) return undefined;
  const textBefore = line.slice(0, match.index).split(/[.;] /).pop() ?? '';
  const [textAfter = ''] = line
    .slice(match.index + match[0].length)
    .split(/[.;,+(]| (?:plus|and|with) /i);
  return OTHER_PAYMENT.test(`${textBefore} ${textAfter}`) ? undefined : match[0];
}

export function proposeSalary(lines: readonly string[]): string | undefined {
  return (
    findLabeledValue(lines, SALARY_LABEL, (value) => /\d/.test(value)) ??
    findFirstValue(lines, findSalaryRange) ??
    getHeaderLines(lines)
      .flatMap(splitSegments)
      .find((segment) => SINGLE_AMOUNT.test(segment))
  );
}
