import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Icon, IconButton } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { MISSING_KEYWORDS_ISSUE_ID } from '@/domain/scoring/categories/keywords';
import { CATEGORY_LABELS } from '@/domain/scoring/categoryLabels';
import type { AutomaticEdit, ScoreFix } from '@/domain/scoring/scoring.types';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

import { FixLocationList } from './FixLocationList';

export interface FixActions {
  onOpenField: (target: FieldTarget) => void;
  onApplyEdit: (edit: AutomaticEdit) => void;
  /** Absent when the keywords are already on screen. */
  onShowKeywords?: () => void;
}

interface FixCardProps extends FixActions {
  fix: ScoreFix;
}

function GainTile({ points }: { points: number }): ReactElement {
  const { tones } = useVitaeTheme();
  const label = points > 0 ? `Gains ${formatCount(points, 'point')}` : 'Gains no whole point yet';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.gain, { backgroundColor: tones.green.container }]}
    >
      {points > 0 ? (
        <AppText
          variant="title"
          weight="bold"
          tone="green"
          maxFontSizeMultiplier={1.5}
        >{`+${points}`}</AppText>
      ) : (
        <Icon name="lightbulb-outline" size={20} tone="green" />
      )}
    </View>
  );
}

function FixButton({ fix, onOpenField, onApplyEdit, onShowKeywords }: FixCardProps): ReactElement {
  const { id, message, target, automaticEdit } = fix;
  if (automaticEdit) {
    return (
      <Button
        isCompact
        variant="tonal"
        icon="auto-fix"
        label="Fix"
        aria-label={`Fix: ${message}`}
        onPress={() => onApplyEdit(automaticEdit)}
      />
    );
  }
  const showKeywords = id === MISSING_KEYWORDS_ISSUE_ID ? onShowKeywords : undefined;
  const fieldLabel = target.kind === 'template' ? 'See templates' : 'Go to field';
  const label = showKeywords ? 'See keywords' : fieldLabel;
  return (
    <Button
      isCompact
      variant="text"
      trailingIcon="arrow-right"
      label={label}
      aria-label={`${label}: ${message}`}
      onPress={showKeywords ?? (() => onOpenField(target))}
    />
  );
}

export function FixCard(props: FixCardProps): ReactElement {
  const { category, message, detail, target, locations, points } = props.fix;
  // A fix that changes the user's words shows them before it is applied.
  const [isExpanded, setIsExpanded] = useState(locations.some(({ replacement }) => replacement));
  const hasManyLocations = locations.length > 1;
  // Length concerns the whole resume, and the message of a fix names a top-level field itself.
  const concernsOneEntry = category !== 'length' && 'sectionId' in target;
  const showsLocations = hasManyLocations ? isExpanded : concernsOneEntry;

  return (
    <Card isFlush>
      <View style={styles.summary}>
        <GainTile points={points} />
        <View style={styles.content}>
          <View style={hasManyLocations && styles.besideToggle}>
            <AppText variant="title" headingLevel={2}>
              {message}
            </AppText>
            <AppText variant="chip" weight="regular" tone="neutral">
              {detail}
            </AppText>
          </View>
          <View style={styles.actions}>
            <Badge label={CATEGORY_LABELS[category]} />
            <FixButton {...props} />
          </View>
        </View>
        {hasManyLocations && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${locations.length} fields: ${message}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
      {showsLocations && <FixLocationList locations={locations} onOpenField={props.onOpenField} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  gain: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  besideToggle: { paddingRight: SPACING.xxl },
  toggle: { position: 'absolute', top: 0, right: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
