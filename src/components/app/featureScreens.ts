// Every screen except Home, as one chunk that loads on first use. A chunk for each route would not
// shrink the first load: Metro moves the code that two chunks share into it.
export { AccountScreen } from '@/components/account/AccountScreen';
export { AiSettingsScreen } from '@/components/ai/AiSettingsScreen';
export { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';
export { EditorScreen } from '@/components/editor/EditorScreen';
export { EntryScreen } from '@/components/editor/EntryScreen';
export { ExportCenterScreen } from '@/components/export-center/ExportCenterScreen';
export { ImportScreen } from '@/components/import/ImportScreen';
export { JobsScreen } from '@/components/jobs/board/JobsScreen';
export { JobDetailScreen } from '@/components/jobs/detail/JobDetailScreen';
export { SentResumeScreen } from '@/components/jobs/detail/SentResumeScreen';
export { EditJobScreen } from '@/components/jobs/form/EditJobScreen';
export { NewJobScreen } from '@/components/jobs/form/NewJobScreen';
export { ResumeRankingScreen } from '@/components/match/ResumeRankingScreen';
export { PreviewScreen } from '@/components/preview/PreviewScreen';
export { ReportScreen } from '@/components/report/ReportScreen';
export { PrivacyScreen } from '@/components/settings/PrivacyScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { NewResumeScreen } from '@/components/templates/NewResumeScreen';
export { ResumeTemplatesScreen } from '@/components/templates/ResumeTemplatesScreen';
export { TemplatePreviewScreen } from '@/components/templates/TemplatePreviewScreen';
export { TemplatesTabScreen } from '@/components/templates/TemplatesTabScreen';
export {
  CoverLetterScreen,
  JobSummaryScreen,
  ResumeSummaryScreen,
} from '@/components/writer/DraftScreens';
export { InterviewQuestionsScreen } from '@/components/writer/InterviewQuestionsScreen';
export { SkillGapScreen } from '@/components/writer/SkillGapScreen';
