import { useMemo, type ReactElement } from 'react';

import { Notice } from '@/components/common';
import { getTemplate } from '@/data/templates';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { parseResumeText } from '@/domain/parsing/parseResumeText';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderParserText } from '@/domain/rendering/renderParserText';
import { compareParsedFields } from '@/domain/scoring/compareParsedFields';
import { useServices } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';

import { ParsedFieldsCard } from './ParsedFieldsCard';
import { PlainTextCard } from './PlainTextCard';

interface ParserViewProps {
  resume: Resume;
  wordCount: number;
  onOpenField: (target: FieldTarget) => void;
}

export function ParserView({ resume, wordCount, onOpenField }: ParserViewProps): ReactElement {
  const { createId } = useServices();
  const template = getTemplate(resume.templateId);
  const { text, headings, fields } = useMemo(() => {
    const layout = buildResumeLayout(resume);
    const parserText = renderParserText(layout, template);
    return {
      text: parserText,
      headings: layout.sections.map(({ heading }) => heading.toUpperCase()),
      fields: compareParsedFields(resume, parseResumeText(parserText, createId).content),
    };
  }, [resume, template, createId]);

  return (
    <>
      {!template.singleColumn && (
        <Notice
          tone="orange"
          icon="view-column-outline"
          action={{ label: 'Change', onPress: () => onOpenField({ kind: 'template' }) }}
        >
          {`${template.name} has two columns. Some parsers read straight across them and mix their lines, as shown here.`}
        </Notice>
      )}
      <ParsedFieldsCard fields={fields} onOpenField={onOpenField} />
      <PlainTextCard text={text} wordCount={wordCount} headings={headings} />
    </>
  );
}
