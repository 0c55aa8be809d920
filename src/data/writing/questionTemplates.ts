import type { KeywordKind } from '@/types/keyword.types';

export interface QuestionTemplate {
  /** `{skill}` stands for the keyword. */
  questions: string[];
  advice: string;
}

const MATCHED: Record<KeywordKind, QuestionTemplate> = {
  tool: {
    questions: [
      'What is the hardest problem you have solved with {skill}?',
      'How have you used {skill} from day to day?',
      'Tell me about a time something went wrong while you were using {skill}. What did you do?',
      'What would you teach a new colleague first about {skill}?',
    ],
    advice: 'Give one real task: what was needed, what you did and what came of it.',
  },
  method: {
    questions: [
      'Walk me through your approach to {skill}.',
      'Tell me about a time your skill in {skill} made a difference.',
      'What do you find hardest about {skill}, and how do you handle it?',
      'How has your approach to {skill} changed with experience?',
    ],
    advice: 'Describe the steps you took in one real case, and end with the outcome.',
  },
  domain: {
    questions: [
      'What experience do you have with {skill}?',
      'How has your knowledge of {skill} shaped a decision you made?',
      'How do you keep your knowledge of {skill} up to date?',
    ],
    advice: 'Show what you know through a decision that depended on it.',
  },
  credential: {
    questions: [
      'The posting asks for {skill}. When did you qualify, and how have you used it since?',
    ],
    advice: 'Have the date, the issuer and any renewal date ready.',
  },
  language: {
    questions: ['How have you used {skill} at work?'],
    advice: 'State your level plainly. Part of the interview may be held in that language.',
  },
};

const MISSING: Record<KeywordKind, QuestionTemplate> = {
  tool: {
    questions: [
      'Have you worked with {skill}? If not, how would you get up to speed?',
      'We use {skill}. What is the closest thing you have worked with?',
    ],
    advice: 'Be honest about what you have not used, then name something similar that you learned.',
  },
  method: {
    questions: [
      'This role involves {skill}. How would you approach it?',
      'What experience do you have that would help you with {skill}?',
    ],
    advice: 'If you have done this, add it to your resume. If not, say what carries over.',
  },
  domain: {
    questions: [
      'What do you know about {skill}, and how would you learn the rest?',
      'How familiar are you with {skill}?',
    ],
    advice: 'Read up on the basics beforehand, and say where your knowledge ends.',
  },
  credential: {
    questions: ['The posting asks for {skill}. Do you have this, or a plan to get it?'],
    advice: 'If you do not hold it, find out how long it takes and offer a date.',
  },
  language: {
    questions: ['How well can you work in {skill}?'],
    advice: 'State your real level, even if it is none.',
  },
};

const BULLETS: Record<'withNumber' | 'withoutNumber', QuestionTemplate> = {
  withNumber: {
    questions: [
      'How did you go about it?',
      'Which part was your own work?',
      'What was the hardest part?',
      'What would you do differently next time?',
    ],
    advice: 'Know where the figure comes from and over what period it was measured.',
  },
  withoutNumber: {
    questions: [
      'What difference did that make?',
      'Can you give me a specific example?',
      'How did you know it was going well?',
    ],
    advice: 'This bullet has no figure. Bring one: how many, how often or how much.',
  },
};

export const QUESTION_TEMPLATES = { matched: MATCHED, missing: MISSING, bullets: BULLETS };
