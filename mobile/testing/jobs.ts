import type { ApplicationDetail } from '@art-jobs/contract/applications/schemas';
import type { JobDetail, ManagedJob, PayStanding } from '@art-jobs/contract/jobs/schemas';
import { employer } from './accounts';
import { seekerCard } from './portfolios';

const now = new Date().toISOString();
const { institution } = employer.membership!;
const match = { score: 98, discipline: 40, city: 25, salary: 23, fresh: 10 };

/** An open job of the test employer, as the test seeker sees it. */
export const job: JobDetail = {
  id: 'job-1',
  institutionId: institution.id,
  postedBy: employer.id,
  title: 'Piano teacher',
  discipline: 'music',
  type: 'fullTime',
  city: '510100',
  salaryMin: 9000,
  salaryMax: 13_000,
  description: 'One-to-one lessons.',
  requirements: '',
  headcount: 3,
  address: '',
  payNote: '',
  state: 'open',
  createdAt: now,
  updatedAt: now,
  publishedAt: now,
  institution,
  institutionOpenJobs: 2,
  verified: true,
  recruiter: {
    displayName: 'Zhou Min',
    title: 'Principal',
    lastActive: 'today',
    replyRate: 96,
    replyMinutes: 130,
  },
  match,
  application: null,
  saved: false,
  blocked: false,
  own: false,
};

export const managedJob: ManagedJob = {
  ...job,
  takenDown: false,
  applicants: { sent: 2, viewed: 0, interview: 0, hired: 1, rejected: 0, withdrawn: 0 },
};

export const application: ApplicationDetail = {
  id: 'application-1',
  jobId: job.id,
  seekerId: seekerCard.userId,
  state: 'sent',
  salaryMin: job.salaryMin,
  salaryMax: job.salaryMax,
  createdAt: now,
  updatedAt: now,
  conversationId: null,
  seeker: seekerCard,
  match,
  job,
  headcountFilled: false,
};

export const standing: PayStanding = {
  scope: 'city',
  institutions: 7,
  lowerQuartile: 7000,
  median: 8000,
  upperQuartile: 9500,
  bars: [
    { from: 6000, to: 8000, institutions: 3 },
    { from: 8000, to: 10_000, institutions: 3 },
    { from: 10_000, to: 12_000, institutions: 1 },
  ],
};
