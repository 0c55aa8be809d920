export { SkillGapScreen as default } from '@/components/writer/SkillGapScreen';
