import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LazyContent, ScreenScroll, TabStrip } from '@/components/common';
import { CONTENT_WIDTHS, SPACING } from '@/constants/designTokens';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { useLayout } from '@/hooks/useLayout';
import { useOpenResumeField } from '@/hooks/useOpenResumeField';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import { LazyModule } from '@/utils/LazyModule';

import { FixList } from './FixList';
import { ScoreOverview } from './ScoreOverview';
import { useAtsReport } from './useAtsReport';

/** Loaded on first use, because it brings in the whole resume parser. */
const parserViewModule = new LazyModule(() => import('./ParserView'));

/** From this content width the score stays beside the other two tabs. */
const MIN_TWO_PANE_WIDTH = 860;

type ReportTab = 'score' | 'fixes' | 'parser';

export function ReportContent({
  resume,
  job,
}: {
  resume: Resume;
  job: Job | undefined;
}): ReactElement {
  const report = useAtsReport(resume, job);
  const { applyAutomaticEdit } = useStoreActions('reportStore');
  const openResumeField = useOpenResumeField();
  const { contentWidth, screenMargin } = useLayout();
  const hasTwoPanes = contentWidth >= MIN_TWO_PANE_WIDTH;
  const [selectedTab, setSelectedTab] = useState<ReportTab>('score');
  const tab = hasTwoPanes && selectedTab === 'score' ? 'fixes' : selectedTab;
  const tabs = [
    { value: 'score', label: 'Score' },
    { value: 'fixes', label: 'Fixes', count: report.fixes.length },
    { value: 'parser', label: 'Parser view' },
  ] as const;
  const openField = (target: FieldTarget): void => openResumeField(resume.id, target);

  return (
    <View style={styles.panes}>
      {hasTwoPanes && (
        <View style={styles.scorePane}>
          <ScreenScroll>
            <ScoreOverview resume={resume} job={job} report={report} />
          </ScreenScroll>
        </View>
      )}
      <View style={styles.tabPane}>
        <View style={hasTwoPanes && { marginHorizontal: screenMargin }}>
          <TabStrip
            tabs={hasTwoPanes ? tabs.slice(1) : tabs}
            value={tab}
            onChange={setSelectedTab}
          />
        </View>
        <ScreenScroll key={tab} contentContainerStyle={styles.tabContent}>
          {tab === 'score' && (
            <ScoreOverview
              resume={resume}
              job={job}
              report={report}
              onShowFixes={() => setSelectedTab('fixes')}
            />
          )}
          {tab === 'fixes' && (
            <FixList
              report={report}
              onOpenField={openField}
              onApplyEdit={(edit) => applyAutomaticEdit(resume.id, edit)}
              onShowKeywords={hasTwoPanes ? undefined : () => setSelectedTab('score')}
            />
          )}
          {tab === 'parser' && (
            <LazyContent module={parserViewModule} loadingMessage="Reading your resume…">
              {({ ParserView }) => (
                <ParserView resume={resume} wordCount={report.wordCount} onOpenField={openField} />
              )}
            </LazyContent>
          )}
        </ScreenScroll>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTHS.page,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  scorePane: { flex: 4 },
  tabPane: { flex: 5 },
  tabContent: { paddingTop: SPACING.sm },
});
