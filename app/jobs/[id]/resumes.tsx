export { ResumeRankingScreen as default } from '@/components/match/ResumeRankingScreen';
