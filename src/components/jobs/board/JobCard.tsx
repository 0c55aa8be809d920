import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ActionMenu, IconButton, Touchable } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { formatJobName } from '@/domain/tracking/jobLabels';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { openJob } from '../jobRoutes';
import { useMoveActions } from '../useMoveActions';
import { useDragState } from './BoardContext';
import { JobCardContent, type JobCardProps } from './JobCardContent';
import { useCardGesture } from './useCardGesture';

/** A card that opens its job, and moves it by drag or by menu. */
export const JobCard = memo(function JobCard(props: JobCardProps): ReactElement {
  const { job } = props;
  const { colors } = useVitaeTheme();
  const { deleteJob } = useStoreActions('jobTrackerStore');
  const moveActions = useMoveActions(job);
  const isDragged = useDragState((state) => state.card?.job.id === job.id);
  const jobName = formatJobName(job);

  return (
    <View style={styles.item}>
      {isDragged && (
        <View
          style={[
            styles.placeholder,
            { borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
          ]}
        />
      )}
      <CardDragArea card={props}>
        <View collapsable={false} style={isDragged && styles.hidden}>
          <Touchable onPress={() => openJob(job.id)} style={styles.card}>
            <JobCardContent {...props} />
          </Touchable>
        </View>
      </CardDragArea>
      <View style={[styles.menu, isDragged && styles.hidden]}>
        <ActionMenu
          title={jobName}
          actions={[
            ...moveActions,
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteJob(job.id),
            },
          ]}
          renderAnchor={(openMenu) => (
            <IconButton
              icon="dots-vertical"
              size={20}
              label={`Move or delete ${jobName}`}
              onPress={openMenu}
              style={styles.menuButton}
            />
          )}
        />
      </View>
    </View>
  );
});

/** A change between mouse and touch replaces the gesture of every card, and renders only this. */
function CardDragArea({
  card,
  children,
}: {
  card: JobCardProps;
  children: ReactElement;
}): ReactElement {
  return (
    <GestureDetector gesture={useCardGesture(card)} touchAction="manipulation">
      {children}
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.sm },
  card: { borderRadius: RADII.card },
  hidden: { opacity: 0 },
  placeholder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  menu: { position: 'absolute', top: 0, right: 0 },
  menuButton: { paddingLeft: SPACING.md, borderRadius: RADII.card },
});
