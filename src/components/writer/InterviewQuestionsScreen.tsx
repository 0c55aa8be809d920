import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { AppText, Button, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { createDocumentRequest, formatResumeForAi } from '@/domain/writing/ai/createAiRequest';
import {
  formatInterviewQuestions,
  getBulletLabel,
  listInterviewQuestions,
  type InterviewQuestion,
} from '@/domain/writing/preparation/listInterviewQuestions';
import { findUnsupportedNumbers } from '@/domain/writing/textRanges';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { JobWriterRoute } from './JobWriterRoute';
import { createMarks, MarkedText } from './MarkedText';
import { MissingDescriptionNotice } from './MissingDescriptionNotice';
import { PreparationScreen } from './PreparationScreen';
import { SourceLabel } from './SourceLabel';
import { TextPanel } from './TextPanel';
import { getUnsupportedNumberStyle, UnsupportedNumbersNotice } from './UnsupportedNumbersNotice';

function QuestionCard({ question, advice, bullet }: InterviewQuestion): ReactElement {
  return (
    <Card>
      <AppText variant="title" headingLevel={3}>
        {question}
      </AppText>
      <AppText tone="neutral">{advice}</AppText>
      {bullet && (
        <TextPanel label={[getBulletLabel(bullet), bullet.source].filter(Boolean).join(': ')}>
          {bullet.text}
        </TextPanel>
      )}
    </Card>
  );
}

function AiQuestions({ text, sourceText }: { text: string; sourceText: string }): ReactElement {
  const theme = useVitaeTheme();
  const unsupportedNumbers = findUnsupportedNumbers(text, sourceText);
  return (
    <>
      <UnsupportedNumbersNotice text={text} ranges={unsupportedNumbers} />
      <Card>
        <AppText variant="bodyLarge" selectable>
          <MarkedText
            text={text}
            marks={createMarks(unsupportedNumbers, getUnsupportedNumberStyle(theme))}
          />
        </AppText>
      </Card>
    </>
  );
}

function InterviewQuestions({ resume, job }: { resume: Resume; job: Job }): ReactElement {
  const [aiText, setAiText] = useState('');
  const aiControls = useAiRequest((result) =>
    setAiText(result.status === 'success' ? result.text : ''),
  );
  const groups = listInterviewQuestions(resume, job);
  const source = aiText ? 'ai' : 'rules';

  return (
    <PreparationScreen
      kind="questions"
      resume={resume}
      job={job}
      content={{ source, text: aiText || formatInterviewQuestions(groups) }}
    >
      <View style={styles.toolbar}>
        <SourceLabel source={source} />
        {aiText !== '' && (
          <Button
            variant="text"
            label="Show offline questions"
            isCompact
            onPress={() => setAiText('')}
          />
        )}
        {aiControls.isAvailable && !aiText && (
          <Button
            variant="tonal"
            icon="creation-outline"
            label="Write with AI"
            isCompact
            disabled={aiControls.state.status === 'pending'}
            onPress={() =>
              aiControls.startRequest(createDocumentRequest('questions', { resume, job }))
            }
          />
        )}
      </View>
      <AiRequestStatus controls={aiControls} />
      <MissingDescriptionNotice job={job} />
      {aiText ? (
        <AiQuestions
          text={aiText}
          sourceText={`${formatResumeForAi(resume)}\n${job.description}`}
        />
      ) : (
        groups.map(({ title, questions }) => (
          <Fragment key={title}>
            <AppText variant="label" tone="neutral" headingLevel={2} style={styles.heading}>
              {title}
            </AppText>
            {questions.map((question, index) => (
              <QuestionCard key={index} {...question} />
            ))}
          </Fragment>
        ))
      )}
      <AiConsentSheet controls={aiControls} />
    </PreparationScreen>
  );
}

export function InterviewQuestionsScreen(): ReactElement {
  return (
    <JobWriterRoute
      kind="questions"
      renderWriter={(resume, job) => <InterviewQuestions resume={resume} job={job} />}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { paddingTop: SPACING.xs },
});
