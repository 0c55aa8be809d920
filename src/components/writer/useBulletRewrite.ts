import { useState } from 'react';

import { useAiRequest, type AiRequestControls } from '@/components/ai/useAiRequest';
import { createBulletRequest } from '@/domain/writing/ai/createAiRequest';
import { createNumberPrompt, type NumberPrompt } from '@/domain/writing/bullets/createNumberPrompt';
import { listVerbChoices } from '@/domain/writing/bullets/listVerbChoices';
import { findUnsupportedNumbers, type TextRange } from '@/domain/writing/textRanges';
import type { DocumentSource } from '@/types/document.types';
import type { Resume } from '@/types/resume.types';

export interface BulletRewrite {
  aiControls: AiRequestControls;
  hasAiReply: boolean;
  source: DocumentSource;
  setSource: (source: DocumentSource) => void;
  verbs: string[];
  selectedVerb: string | undefined;
  selectVerb: (verb: string) => void;
  numberPrompt: NumberPrompt | undefined;
  answer: string;
  setAnswer: (answer: string) => void;
  text: string;
  unsupportedNumbers: TextRange[];
}

/** The rewrite of `bulletText` that the chosen source, verb and number give. */
export function useBulletRewrite(
  bulletText: string,
  resume: Resume,
  isCurrentRole: boolean,
): BulletRewrite {
  const [source, setSource] = useState<DocumentSource>('rules');
  const [aiText, setAiText] = useState('');
  const [pickedVerb, selectVerb] = useState<string>();
  const [answer, setAnswer] = useState('');
  const aiControls = useAiRequest(
    (result) => {
      if (result.status === 'failure') return;
      setAiText(result.text);
      // A late reply must not replace a rewrite that the user has started to adjust.
      if (!pickedVerb && !answer) setSource('ai');
    },
    () => createBulletRequest(bulletText, resume, isCurrentRole),
  );

  const rewrites = listVerbChoices(bulletText, { isCurrentRole });
  const choice = rewrites.choices.find(({ verb }) => verb === pickedVerb) ?? rewrites.defaultChoice;
  const rulesText = choice ? choice.verb + choice.complement : rewrites.text;
  const sentence = source === 'ai' ? aiText : rulesText;
  const numberPrompt = createNumberPrompt(sentence);
  const text = numberPrompt && answer.trim() ? numberPrompt.insertAnswer(answer.trim()) : sentence;

  return {
    aiControls,
    hasAiReply: aiText !== '',
    source,
    setSource,
    verbs: source === 'ai' ? [] : rewrites.choices.map(({ verb }) => verb),
    selectedVerb: choice?.verb,
    selectVerb,
    numberPrompt,
    answer,
    setAnswer,
    text,
    unsupportedNumbers:
      source === 'ai' ? findUnsupportedNumbers(text, `${bulletText}\n${answer}`) : [],
  };
}
