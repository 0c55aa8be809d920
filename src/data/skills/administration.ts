import type { SkillField } from '@/types/keyword.types';

export const administration: SkillField = {
  tool: `
    !Concur|SAP Concur, Expensify, Navan, ?office equipment, switchboards, Dictaphone, mail merge
  `,
  method: `
    administrative support|administrative assistance, executive support, office management
    office administration, calendar management|diary management|managing calendars
    travel arrangements|travel coordination|travel planning|travel booking
    expense reports|expense reporting, expense management
    meeting coordination|meeting planning|scheduling meetings
    minute taking|meeting minutes|taking minutes, appointment scheduling|scheduling appointments
    ?correspondence, ?filing, records management, document management, document control
    document preparation, ?typing, audio typing, word processing, 10-key|ten-key, shorthand
    ?scanning, inbox management|email management, front desk, ?reception, ?clerical, mail processing
    visitor management, supply ordering|ordering supplies, archiving, cataloging
    collection development, reference services, digitization
  `,
  domain: `
    Dewey Decimal System, MARC records, interlibrary loan, information literacy, records retention
    board papers
  `,
  credential: `
    notary public|notary, Certified Administrative Professional, Microsoft Office Specialist, MLIS
  `,
};
