import type { KeywordKind } from '@/types/keyword.types';

/** `{skill}` in `question` stands for the keyword. */
export type QuestionTemplate = readonly [question: string, advice: string];
export type QuestionTemplates = readonly [QuestionTemplate, ...QuestionTemplate[]];

const MATCHED: Record<KeywordKind, QuestionTemplates> = {
  tool: [
    [
      'How have you used {skill} in your work?',
      'Give one real task: what was needed, what you did and what came of it.',
    ],
    [
      'What is the hardest problem you have solved with {skill}?',
      'Say what made it hard, what you tried first and what worked.',
    ],
    [
      'Tell me about a time something went wrong while you were using {skill}. What did you do?',
      'Own your part in it, then say what you changed afterwards.',
    ],
    [
      'What would you teach a new colleague first about {skill}?',
      'Pick something that you learned by doing, not from a manual.',
    ],
  ],
  method: [
    [
      'Walk me through your experience with {skill}.',
      'Describe the steps you took in one real case, and end with the outcome.',
    ],
    [
      'Tell me about a time your experience with {skill} made a difference.',
      'Say what would have happened without you.',
    ],
    [
      'What do you find hardest about {skill}?',
      'Name a real difficulty, then how you deal with it.',
    ],
    [
      'What has experience taught you about {skill}?',
      'Compare how you worked at first with how you work now.',
    ],
  ],
  domain: [
    [
      'What experience do you have with {skill}?',
      'Say where, for how long and what your own part was.',
    ],
    [
      'How has your knowledge of {skill} shaped a decision you made?',
      'Give the options you had and why you chose as you did.',
    ],
    [
      'How do you keep your knowledge of {skill} up to date?',
      'Name one source and something you recently took from it.',
    ],
    [
      'What do people often get wrong about {skill}?',
      'Use a mistake that you have seen, and say how you avoid it.',
    ],
  ],
  credential: [
    [
      'One qualification we look for is {skill}. When did you gain it?',
      'Have the date, the issuer and any renewal date ready.',
    ],
    ['Your resume lists {skill}. How have you put it to use?', 'Give one case where it mattered.'],
  ],
  language: [
    [
      'How have you used {skill} at work?',
      'State your level plainly. Part of the interview may be held in that language.',
    ],
  ],
};

const MISSING: Record<KeywordKind, QuestionTemplates> = {
  tool: [
    [
      'Have you worked with {skill}? If not, how would you get up to speed?',
      'Be honest about what you have not used, then say how you learned something similar.',
    ],
    [
      'We use {skill}. What is the closest thing you have worked with?',
      'Name it, and say what the two have in common.',
    ],
    [
      'How soon could you work with {skill} without help?',
      'Try it before the interview, so that your estimate is a real one.',
    ],
    [
      'What do you already know about {skill}?',
      'If you have used it, add it to your resume. If not, learn what it is for.',
    ],
  ],
  method: [
    [
      'This role involves {skill}. How would you approach that part of the job?',
      'If you have done this, add it to your resume. If not, say what carries over.',
    ],
    [
      'What experience do you have that would help you with {skill}?',
      'Choose the most similar task you have done, and point out the likeness.',
    ],
    [
      'Your resume does not mention {skill}. What support would you need at first?',
      'Be specific about what you could do alone from the first day.',
    ],
    [
      'How would you go about learning what you need for {skill}?',
      'Describe how you learned your last new skill, and how long it took.',
    ],
  ],
  domain: [
    [
      'How familiar are you with {skill}?',
      'Read up on the basics beforehand, and say where your knowledge ends.',
    ],
    [
      'This job calls for knowledge of {skill}. How would you build it?',
      'Offer a plan for your first month.',
    ],
    [
      'Which part of your background comes closest to {skill}?',
      'Point out what carries over, without overstating it.',
    ],
    ['What interests you about {skill}?', 'Mention something that you have read or tried.'],
  ],
  credential: [
    [
      'One qualification we look for is {skill}. Do you have it, or a plan to get it?',
      'If you hold it, add it to your resume. If not, find out how long it takes and offer a date.',
    ],
    [
      'Your resume does not list {skill}. Where do you stand with that?',
      'Ask whether it is needed on the first day or can follow.',
    ],
  ],
  language: [['How well can you work in {skill}?', 'State your real level, even if it is none.']],
};

const BULLETS: Record<'withNumber' | 'withoutNumber', QuestionTemplates> = {
  withNumber: [
    [
      'Can you take me through that?',
      'Know where the figure comes from and what period it covers.',
    ],
    [
      'What was your own part in that?',
      'Say “I” for what you did, and credit others for the rest.',
    ],
    ['What was the hardest part?', 'Name one obstacle and what you did about it.'],
    ['What did you learn from that?', 'End with something that you would use in this job.'],
  ],
  withoutNumber: [
    [
      'Can you give me a specific example?',
      'This bullet has no figure. Bring one: how many, how often or how much.',
    ],
    ['What difference did that make?', 'Say who gained from it, and how.'],
    ['How did you know it was going well?', 'Quote a measure or some feedback that you received.'],
    ['What would you do differently next time?', 'Choose one real change, and give the reason.'],
  ],
};

const UNPROVEN: QuestionTemplate = [
  'Where do you stand with {skill} today?',
  'Your resume shows this as still to come. Say what you have done so far, and when you expect to be ready.',
];

export const QUESTION_TEMPLATES = {
  matched: MATCHED,
  missing: MISSING,
  unproven: UNPROVEN,
  bullets: BULLETS,
};
