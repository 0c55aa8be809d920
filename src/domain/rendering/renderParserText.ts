import type { ResumeLayout } from '@/types/layout.types';
import type { Template } from '@/types/template.types';

import { renderResumeText } from './renderResumeText';
import { splitIntoColumns } from './splitIntoColumns';

/** Approximate line lengths of the two columns at 10 pt. */
const MAIN_LINE_LENGTH = 72;
const SIDEBAR_LINE_LENGTH = 28;

function wrapLine(line: string, maxLength: number): string[] {
  const wrappedLines: string[] = [];
  let currentLine = '';
  for (const word of line.split(' ')) {
    if (currentLine && currentLine.length + 1 + word.length > maxLength) {
      wrappedLines.push(currentLine);
      currentLine = word;
    } else {
      currentLine = currentLine ? `${currentLine} ${word}` : word;
    }
  }
  return [...wrappedLines, currentLine];
}

/** A column lists its contact details one to a line. */
function renderColumnLines(column: ResumeLayout, maxLength: number): string[] {
  return [
    column.name,
    column.headline,
    ...column.contacts.map((contact) => contact.text),
    ...renderResumeText({ ...column, name: '', headline: '', contacts: [] }).split('\n'),
  ]
    .filter(Boolean)
    .flatMap((line) => wrapLine(line, maxLength));
}

/** The text that a line-by-line parser reads: it joins the lines that two columns have side by side. */
export function renderParserText(layout: ResumeLayout, template: Template): string {
  const { sidebar } = template.traits;
  if (!sidebar) return renderResumeText(layout);

  const columns = splitIntoColumns(layout, sidebar);
  const mainLines = renderColumnLines(columns.main, MAIN_LINE_LENGTH);
  const sidebarLines = renderColumnLines(columns.sidebar, SIDEBAR_LINE_LENGTH);
  const [leftLines, rightLines] =
    sidebar.side === 'left' ? [sidebarLines, mainLines] : [mainLines, sidebarLines];
  const rows = Array.from({ length: Math.max(leftLines.length, rightLines.length) }, (_, index) =>
    [leftLines[index], rightLines[index]].filter(Boolean).join(' '),
  );
  return [renderResumeText(columns.top), rows.join('\n')].filter(Boolean).join('\n\n');
}
