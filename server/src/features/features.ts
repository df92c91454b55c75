import { createAccountsFeature } from './accounts/routes';
import { createApplicationsFeature } from './applications/routes';
import { createCandidatesFeature } from './candidates/routes';
import { createChatFeature } from './chat/routes';
import { createConsultantsFeature } from './consultants/routes';
import { createDeletionFeature } from './deletion/routes';
import { createInstitutionsFeature } from './institutions/routes';
import { createJobsFeature } from './jobs/routes';
import { createLearningFeature } from './learning/routes';
import { createMediaFeature } from './media/routes';
import { createModerationFeature } from './moderation/routes';
import { createSeekersFeature } from './seekers/routes';
import { createSupportFeature } from './support/routes';
import { createSystemFeature } from './system/routes';
import type { Context, Feature } from '../platform/feature';

export function createFeatures(context: Context): Feature[] {
  return [
    createAccountsFeature,
    createApplicationsFeature,
    createCandidatesFeature,
    createChatFeature,
    createConsultantsFeature,
    createDeletionFeature,
    createInstitutionsFeature,
    createJobsFeature,
    createLearningFeature,
    createMediaFeature,
    createModerationFeature,
    createSeekersFeature,
    createSupportFeature,
    createSystemFeature,
  ].map((create) => create(context));
}
