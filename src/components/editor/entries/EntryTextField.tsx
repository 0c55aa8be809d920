import type { ReactElement } from 'react';

import { getEntryText, setEntryText, type EntryTextKey } from '@/domain/editing/entryEdits';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';

import { LINK_INPUT_PROPS, ResumeTextField } from '../fields/ResumeTextField';

interface EntryTextFieldProps {
  location: EntryLocation;
  field: EntryTextKey;
  label: string;
}

export function EntryTextField({ location, field, label }: EntryTextFieldProps): ReactElement {
  return (
    <ResumeTextField
      path={formatFieldPath({ kind: 'entry', ...location, field })}
      label={label}
      autoCapitalize="words"
      {...(field === 'url' && LINK_INPUT_PROPS)}
      selectText={(resume) => {
        const entry = findEntry(resume, location);
        return entry ? getEntryText(entry, field) : '';
      }}
      applyText={(draft, text) => setEntryText(draft, location, field, text)}
    />
  );
}
