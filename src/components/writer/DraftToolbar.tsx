import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { Draft } from '@/store/writerStore';

import { SourceLabel } from './SourceLabel';
import type { DraftControls } from './useDrafts';

export interface DraftToolbarProps {
  draft: Draft;
  controls: DraftControls;
  /** Absent without an endpoint. */
  onWriteWithAi?: () => void;
  isAiPending: boolean;
}

export function DraftToolbar({
  draft,
  controls,
  onWriteWithAi,
  isAiPending,
}: DraftToolbarProps): ReactElement {
  const { drafts, selectDraft, writeAgain } = controls;
  const index = drafts.indexOf(draft);
  return (
    <View>
      <View style={styles.row}>
        <SourceLabel source={draft.source} />
        <Button variant="text" icon="refresh" label="Write again" isCompact onPress={writeAgain} />
      </View>
      {(drafts.length > 1 || onWriteWithAi) && (
        <View style={styles.row}>
          {drafts.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon="chevron-left"
                label="Previous draft"
                disabled={index === 0}
                onPress={() => selectDraft(drafts[index - 1])}
              />
              <AppText
                variant="chip"
                aria-live="polite"
              >{`Draft ${index + 1} of ${drafts.length}`}</AppText>
              <IconButton
                icon="chevron-right"
                label="Next draft"
                disabled={index === drafts.length - 1}
                onPress={() => selectDraft(drafts[index + 1])}
              />
            </View>
          )}
          {onWriteWithAi && (
            <Button
              variant="tonal"
              icon="creation-outline"
              label="Write with AI"
              isCompact
              disabled={isAiPending}
              onPress={onWriteWithAi}
              style={styles.aiButton}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pager: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  aiButton: { flexGrow: 1 },
});
