import { id } from '@art-jobs/contract/fields';
import { publicJobPath } from '@art-jobs/contract/jobs/links';
import { limits } from '@art-jobs/contract/limits';
import { Router } from 'express';
import { addressOf } from '../../../platform/http/address';
import { createThrottle } from '../../../platform/http/throttle';
import type { Platform } from '../../../platform/platform';
import { findJobCard } from '../reading';
import { renderJobPage, renderUnavailablePage } from './render';
import { wordsByLanguage } from './words';

export function createPublicJobPage(platform: Platform): Router {
  const { publicUrl, timeZone } = platform.config;
  const perAddress = createThrottle(platform, 'public-pages', limits.signedOutRequestsPerAddress);

  return Router().get(publicJobPath(':jobId'), async (request, response) => {
    await perAddress.take(addressOf(request));
    const words = wordsByLanguage[request.acceptsLanguages('zh', 'en') === 'zh' ? 'zh' : 'en'];
    const jobId = id.safeParse(request.params.jobId).data;
    const job = jobId && (await findJobCard(platform, null, jobId));
    const origin = publicUrl ?? `${request.protocol}://${request.host}`;

    response.vary('Accept-Language').set('Cache-Control', 'no-cache').type('html');
    if (job) response.send(renderJobPage(job, { words, origin, timeZone }));
    else response.status(404).send(renderUnavailablePage(words));
  });
}
