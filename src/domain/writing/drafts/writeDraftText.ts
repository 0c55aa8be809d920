import { collectFacts, type WritingInput } from './collectFacts';
import { writeCoverLetter } from './writeCoverLetter';
import { writeSummary } from './writeSummary';

export type DraftKind = 'summary' | 'coverLetter';

/** The lists of phrasings have up to 4 items, so their combinations repeat after this many. */
const VARIANT_COUNT = 12;
const WRITERS = { summary: writeSummary, coverLetter: writeCoverLetter };

/** Writes the first variant that is not in `existingTexts`. `undefined` when none is left. */
export function writeDraftText(
  kind: DraftKind,
  input: WritingInput,
  existingTexts: readonly string[],
): string | undefined {
  const facts = collectFacts(input);
  for (let offset = 0; offset < VARIANT_COUNT; offset++) {
    const text = WRITERS[kind](facts, existingTexts.length + offset);
    if (!text) return undefined;
    if (!existingTexts.includes(text)) return text;
  }
  return undefined;
}
