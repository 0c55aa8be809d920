import type { LayoutSection, ResumeLayout } from '@/types/layout.types';
import type { SidebarTraits } from '@/types/template.types';

export type ColumnLayouts = Record<SidebarTraits['nameColumn'], ResumeLayout>;

/** Divides `layout` between the full-width header and the two columns of a template. */
export function splitIntoColumns(layout: ResumeLayout, sidebar: SidebarTraits): ColumnLayouts {
  const isInSidebar = (section: LayoutSection): boolean =>
    section.type !== 'summary' && sidebar.sectionTypes.includes(section.type);
  const contactColumn = sidebar.nameColumn === 'top' ? 'top' : 'sidebar';
  const buildColumn = (column: keyof ColumnLayouts, sections: LayoutSection[]): ResumeLayout => ({
    name: column === sidebar.nameColumn ? layout.name : '',
    headline: column === sidebar.nameColumn ? layout.headline : '',
    contacts: column === contactColumn ? layout.contacts : [],
    sections,
  });
  return {
    top: buildColumn('top', []),
    main: buildColumn(
      'main',
      layout.sections.filter((section) => !isInSidebar(section)),
    ),
    sidebar: buildColumn('sidebar', layout.sections.filter(isInSidebar)),
  };
}
