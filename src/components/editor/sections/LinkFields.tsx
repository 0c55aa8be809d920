import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { deleteLink, setLinkText } from '@/domain/editing/linkEdits';

import { LINK_INPUT_PROPS, ResumeTextField } from '../fields/ResumeTextField';
import { useEditor, useResumeValue } from '../scope/useEditor';

const LINKS_PATH = formatFieldPath({ kind: 'contact', field: 'links' });

/** One field per link, and a blank one that adds the next. */
export function LinkFields(): ReactElement {
  const { editResume } = useEditor();
  const linkCount = useResumeValue((resume) => resume.contact.links.length);
  return (
    <>
      {Array.from({ length: linkCount + 1 }, (_value, index) => (
        <View key={index} style={styles.row}>
          <ResumeTextField
            {...LINK_INPUT_PROPS}
            path={index === 0 ? LINKS_PATH : `${LINKS_PATH}.${index}`}
            label={index < linkCount ? `Link ${index + 1}` : 'Add a link'}
            placeholder="LinkedIn, portfolio or GitHub"
            containerStyle={styles.field}
            selectText={(resume) => resume.contact.links[index] ?? ''}
            applyText={(draft, text) => setLinkText(draft, index, text)}
          />
          {index < linkCount && (
            <IconButton
              icon="close"
              size={20}
              label={`Remove link ${index + 1}`}
              style={styles.removeButton}
              onPress={() => editResume((draft) => deleteLink(draft, index))}
            />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  removeButton: { marginRight: -SPACING.md, marginBottom: 2 },
});
