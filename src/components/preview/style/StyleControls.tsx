import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { useResume } from '@/hooks/useRecords';

import type { PagePreview } from '../usePagePreview';
import { AccentRow } from './AccentRow';
import { FitToPageButton } from './FitToPageButton';
import { FontPicker } from './FontPicker';
import { PAPER_OPTIONS, SPACING_OPTIONS } from './styleOptions';
import { TextSizeStepper } from './TextSizeStepper';
import { useStyleEditor } from './useStyleEditor';

export function StyleControls({
  resumeId,
  preview,
}: {
  resumeId: string;
  preview: PagePreview;
}): ReactElement | null {
  const style = useResume(resumeId)?.style;
  const editStyle = useStyleEditor(resumeId);
  if (!style) return null;

  return (
    <View>
      <AccentRow value={style.accent} onChange={(accent) => editStyle({ accent })} />
      <FontPicker value={style.font} onChange={(font) => editStyle({ font })} />
      <SettingRow label="Text size">
        <TextSizeStepper value={style.sizePt} onChange={(sizePt) => editStyle({ sizePt })} />
      </SettingRow>
      <SettingRow label="Spacing">
        <SegmentedControl
          label="Spacing"
          options={SPACING_OPTIONS}
          value={style.spacing}
          onChange={(spacing) => editStyle({ spacing })}
        />
      </SettingRow>
      <SettingRow label="Paper">
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={style.paper ?? 'a4'}
          onChange={(paper) => editStyle({ paper })}
        />
      </SettingRow>
      <FitToPageButton style={style} preview={preview} onChange={editStyle} />
    </View>
  );
}

function SettingRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const isInline = !useLayout().hasLargeText;
  return (
    <View style={isInline && styles.row}>
      <AppText weight="medium" style={isInline && styles.label}>
        {label}
      </AppText>
      <View style={isInline && styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 80 },
  control: { flex: 1 },
});
