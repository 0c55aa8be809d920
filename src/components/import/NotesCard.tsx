import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  AppText,
  Button,
  Card,
  Chip,
  ChipGroup,
  IconButton,
} from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { type NotePlacement, suggestPlacements } from '@/domain/parsing/notePlacement';
import type { ImportNote } from '@/domain/parsing/resumeDraft';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const PLACEMENT_LABELS: Record<NotePlacement, string> = {
  summary: 'Summary',
  ...DEFAULT_SECTION_TITLES,
  custom: 'Own section',
  discard: 'Discard',
};
const PLACEMENTS = Object.keys(PLACEMENT_LABELS) as NotePlacement[];
const PREVIEW_LENGTH = 280;

export interface NotesCardProps {
  notes: readonly ImportNote[];
  placements: Readonly<Record<string, NotePlacement>>;
}

/** Shows one note at a time. Placing a note moves on to the next one that has no section. */
export function NotesCard({ notes, placements }: NotesCardProps): ReactElement | null {
  const { setPlacement } = useStoreActions('importStore');
  const { colors, tones } = useVitaeTheme();
  const [noteIndex, setNoteIndex] = useState(0);
  const [expandedNoteId, setExpandedNoteId] = useState<string>();
  const note = notes[noteIndex];
  if (!note) return null;

  const placement = placements[note.id];
  const chipPlacements = new Set<NotePlacement>([
    ...suggestPlacements(note),
    placement ?? 'discard',
    'discard',
  ]);
  const isShortened = note.text.length > PREVIEW_LENGTH && expandedNoteId !== note.id;
  const isSorted = notes.every(({ id }) => placements[id]);
  const choosePlacement = (choice: NotePlacement): void => {
    setPlacement(note.id, choice);
    const nextIndex = notes.findIndex(({ id }) => id !== note.id && !placements[id]);
    if (nextIndex >= 0) setNoteIndex(nextIndex);
  };

  const pager = (
    <View style={styles.pager}>
      {notes.length > 1 && (
        <IconButton
          icon="chevron-left"
          label="Previous note"
          disabled={noteIndex === 0}
          style={styles.pagerButton}
          onPress={() => setNoteIndex(noteIndex - 1)}
        />
      )}
      <AppText
        variant="caption"
        tone="neutral"
        aria-live="polite"
      >{`${noteIndex + 1} of ${notes.length}`}</AppText>
      {notes.length > 1 && (
        <IconButton
          icon="chevron-right"
          label="Next note"
          disabled={noteIndex === notes.length - 1}
          style={styles.pagerButton}
          onPress={() => setNoteIndex(noteIndex + 1)}
        />
      )}
    </View>
  );
  return (
    <Card title="Notes to sort" accessory={pager} style={styles.card}>
      <View
        style={[styles.stripe, { backgroundColor: tones[isSorted ? 'green' : 'orange'].fill }]}
      />
      <AppText tone="neutral">{`We didn’t recognise this ${note.heading ? 'heading' : 'text'}. Where does it go?`}</AppText>
      <View style={[styles.quote, { backgroundColor: colors.background }]}>
        {note.heading !== '' && <AppText variant="label">{note.heading}</AppText>}
        {note.text !== '' && (
          <AppText selectable>
            {isShortened ? `${note.text.slice(0, PREVIEW_LENGTH)}…` : note.text}
          </AppText>
        )}
        {isShortened && (
          <Button
            label="Show all"
            variant="text"
            isCompact
            style={styles.showAll}
            onPress={() => setExpandedNoteId(note.id)}
          />
        )}
      </View>
      <ChipGroup>
        {[...chipPlacements].map((choice) => (
          <Chip
            key={choice}
            label={PLACEMENT_LABELS[choice]}
            isSelected={choice === placement}
            onPress={() => choosePlacement(choice)}
          />
        ))}
        <ActionMenu
          title="Where does it go?"
          actions={PLACEMENTS.map((choice) => ({
            label: PLACEMENT_LABELS[choice],
            isSelected: choice === placement,
            onPress: () => choosePlacement(choice),
          }))}
          renderAnchor={(openMenu) => (
            <Chip label="Other" trailingIcon="menu-down" onPress={openMenu} />
          )}
        />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: SPACING.sm },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  pagerButton: { marginVertical: -SPACING.md },
  quote: { padding: SPACING.md, borderRadius: RADII.control },
  showAll: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginBottom: -SPACING.md },
});
