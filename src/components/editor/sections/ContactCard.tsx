import type { ReactElement } from 'react';

import { Card, Collapsible, type TextFieldProps } from '@/components/common';
import { getContactStatus } from '@/domain/editing/cardStatus';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { isValidEmail, isValidPhone } from '@/domain/scoring/contactValidation';
import type { Contact } from '@/types/resume.types';

import { FieldCell, FieldRow } from '../fields/FieldRow';
import { ResumeTextField } from '../fields/ResumeTextField';
import { useEditor, useViewValue } from '../scope/useEditor';
import { CardBody } from './CardBody';
import { CardHeader } from './CardHeader';
import { LinkFields } from './LinkFields';

const FIELD_MIN_WIDTH = 240;

type ContactTextKey = Exclude<keyof Contact, 'links'>;
type ContactFieldProps = Omit<TextFieldProps, 'ref'> & {
  findError?: (text: string) => string | undefined;
};

const CONTACT_FIELDS: Record<ContactTextKey, ContactFieldProps> = {
  name: { label: 'Full name', autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: {
    label: 'Email',
    autoComplete: 'email',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    findError: (text) => (isValidEmail(text) ? undefined : 'Write it like name@example.com'),
  },
  phone: {
    label: 'Phone',
    autoComplete: 'tel',
    inputMode: 'tel',
    findError: (text) =>
      isValidPhone(text) ? undefined : 'Write the whole number, with its area code',
  },
  location: { label: 'Location', placeholder: 'City, region', autoCapitalize: 'words' },
};

export function ContactCard(): ReactElement {
  const { updateView } = useEditor();
  const isExpanded = useViewValue((view) => view.isContactExpanded);
  return (
    <Card isFlush>
      <CardHeader
        title="Contact"
        icon="account-outline"
        selectStatus={(resume) => getContactStatus(resume.contact)}
        isExpanded={isExpanded}
        onToggle={() => updateView({ isContactExpanded: !isExpanded })}
      />
      <Collapsible isExpanded={isExpanded}>
        <CardBody>
          <FieldRow>
            <ContactField field="name" />
            <FieldCell minWidth={FIELD_MIN_WIDTH}>
              <ResumeTextField
                path={formatFieldPath({ kind: 'headline' })}
                label="Headline"
                placeholder="The role shown under your name"
                autoCapitalize="words"
                selectText={(resume) => resume.headline ?? ''}
                applyText={(draft, text) => {
                  draft.headline = text;
                }}
              />
            </FieldCell>
            <ContactField field="email" />
            <ContactField field="phone" />
            <ContactField field="location" />
          </FieldRow>
          <LinkFields />
        </CardBody>
      </Collapsible>
    </Card>
  );
}

function ContactField({ field }: { field: ContactTextKey }): ReactElement {
  return (
    <FieldCell minWidth={FIELD_MIN_WIDTH}>
      <ResumeTextField
        {...CONTACT_FIELDS[field]}
        path={formatFieldPath({ kind: 'contact', field })}
        selectText={(resume) => resume.contact[field]}
        applyText={(draft, text) => {
          draft.contact[field] = text;
        }}
      />
    </FieldCell>
  );
}
