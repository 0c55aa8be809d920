import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Button, getScoreTone } from '@/components/common';
import { MAX_BAR_FONT_SCALE, RADII } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useResumeValue } from './scope/useEditor';

/** Shows the live ATS score and opens the report. */
export function ScoreButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useVitaeTheme();
  const { resumeId } = useEditor();
  const score = useResumeValue((resume) => resume.lastScore ?? null);
  return (
    <Button
      label="Score"
      aria-label={score === null ? 'Score' : `Score ${score}`}
      style={style}
      onPress={() => router.push(`/resumes/${resumeId}/report`)}
      accessory={
        score !== null && (
          <View style={[styles.score, { backgroundColor: colors.surface }]}>
            <AppText
              variant="title"
              weight="bold"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              tone={getScoreTone(score)}
            >
              {score}
            </AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  score: {
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.full,
  },
});
