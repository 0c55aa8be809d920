import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  Dialog,
  Notice,
  SegmentedControl,
  Sheet,
  TextField,
} from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { setBulletText } from '@/domain/editing/bulletEdits';
import { findBullet, findEntry, type BulletLocation } from '@/domain/editing/resumeLookup';
import { calculateGainedPoints, getBulletAdvice } from '@/domain/writing/bullets/bulletFeedback';
import { usesPresentTense } from '@/domain/writing/usesPresentTense';
import { useResume } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';

import { BulletComparison } from './BulletComparison';
import { SourceLabel } from './SourceLabel';
import { useBulletRewrite, type BulletRewrite } from './useBulletRewrite';

const MAX_ANSWER_LENGTH = 80;
/** Above this font scale the source label leaves the title too little room, so it moves below. */
const MAX_ACCESSORY_FONT_SCALE = 1.15;
const ADVICE_TONES = { error: 'red', hint: 'orange', praise: 'green' } as const;
const SOURCE_OPTIONS = [
  { value: 'ai', label: 'AI suggestion' },
  { value: 'rules', label: 'Offline suggestion' },
] as const;

export interface ImproveBulletSheetProps {
  resumeId: string;
  target: BulletLocation;
  onDismiss: () => void;
}

interface RewriteSheetProps extends Omit<ImproveBulletSheetProps, 'resumeId'> {
  resume: Resume;
  bulletText: string;
  isCurrentRole: boolean;
}

/** Mount it only on a tap: with an endpoint set up, mounting is the AI action. */
export function ImproveBulletSheet({
  resumeId,
  target,
  onDismiss,
}: ImproveBulletSheetProps): ReactElement {
  const resume = useResume(resumeId);
  const entry = resume && findEntry(resume, target);
  const bulletText = resume && findBullet(resume, target)?.text.trim();
  if (!resume || !entry || !bulletText) {
    return (
      <Dialog
        title="Nothing to improve yet"
        message="Write what you did in your own words first, then tap Improve."
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <RewriteSheet
      resume={resume}
      target={target}
      bulletText={bulletText}
      isCurrentRole={usesPresentTense(entry)}
      onDismiss={onDismiss}
    />
  );
}

function RewriteSheet({
  resume,
  target,
  bulletText,
  isCurrentRole,
  onDismiss,
}: RewriteSheetProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { editResume } = useStoreActions('editorStore');
  const rewrite = useBulletRewrite(bulletText, resume, isCurrentRole);
  const { aiControls, text } = rewrite;
  if (aiControls.state.status === 'needsConsent') return <AiConsentSheet controls={aiControls} />;

  const isChanged = text !== bulletText;
  const sourceLabel = <SourceLabel source={rewrite.source} />;
  const hasAccessory = fontScale <= MAX_ACCESSORY_FONT_SCALE;
  const advice = getBulletAdvice(text);
  const applyRewrite = (): void => {
    editResume(resume.id, (draft) => setBulletText(draft, target, text));
    onDismiss();
  };

  return (
    <Sheet
      title="Improve bullet"
      onDismiss={onDismiss}
      accessory={hasAccessory && sourceLabel}
      footer={
        <>
          <Button variant="text" label="Keep original" onPress={onDismiss} />
          <Button
            label="Use this bullet"
            icon="check"
            disabled={!isChanged || advice?.severity === 'error'}
            onPress={applyRewrite}
            style={styles.mainButton}
          />
        </>
      }
    >
      {!hasAccessory && <View style={styles.sourceRow}>{sourceLabel}</View>}
      <AiRequestStatus controls={aiControls} />
      {rewrite.hasAiReply && (
        <SegmentedControl
          label="Suggestion"
          options={SOURCE_OPTIONS}
          value={rewrite.source}
          onChange={rewrite.setSource}
        />
      )}
      <BulletComparison
        before={bulletText}
        after={text}
        gainedPoints={calculateGainedPoints(resume, target, text)}
        unsupportedNumbers={rewrite.unsupportedNumbers}
      />
      {advice && !(isChanged && advice.severity === 'praise') && (
        <Notice
          tone={ADVICE_TONES[advice.severity]}
          icon={advice.severity === 'praise' ? 'check-circle-outline' : 'lightbulb-outline'}
        >
          {advice.message}
        </Notice>
      )}
      <RewriteOptions rewrite={rewrite} />
    </Sheet>
  );
}

function RewriteOptions({ rewrite }: { rewrite: BulletRewrite }): ReactElement {
  const { verbs, selectedVerb, numberPrompt } = rewrite;
  return (
    <>
      {verbs.some((verb) => verb !== selectedVerb) && (
        <View>
          <AppText variant="label" headingLevel={3}>
            Pick a stronger verb
          </AppText>
          <ChipGroup>
            {verbs.map((verb) => (
              <Chip
                key={verb}
                label={verb}
                isSelected={verb === selectedVerb}
                onPress={() => rewrite.selectVerb(verb)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {numberPrompt && (
        <View style={styles.numberGroup}>
          <AppText variant="label" headingLevel={3}>
            Add a number
          </AppText>
          <TextField
            label={numberPrompt.question}
            placeholder={numberPrompt.example}
            hint="Use a real figure, or leave this empty."
            defaultValue={rewrite.answer}
            onChangeText={rewrite.setAnswer}
            maxLength={MAX_ANSWER_LENGTH}
            autoCapitalize="none"
            returnKeyType="done"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
  sourceRow: { flexDirection: 'row' },
  numberGroup: { gap: SPACING.xs },
});
