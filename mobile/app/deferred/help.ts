export { LearningPrefetch } from '@/lib/features/learning/useDailyLearning';
export { LearningItemScreen as LearningItem } from '../seeker/LearningItemScreen';
export { LearnScreen as Learn } from '../seeker/LearnScreen';
export { ReportScreen as Report } from '../shared/ReportScreen';
export { SupportScreen as Support } from '../shared/SupportScreen';
