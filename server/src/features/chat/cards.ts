import type { Card } from '@art-jobs/contract/chat/schemas';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { readJobSummaries } from '../jobs/summaries';
import { mediaUrl } from '../media/links';
import { media } from '../media/tables';
import { readSeekerCards } from '../seekers/cards';
import { readPeerContact } from './contacts';
import { chatJobOf } from './describe';
import { takeMessage } from './history';

export async function readCard(context: Context, viewer: Viewer, messageId: string): Promise<Card> {
  const { db } = context;
  const { seat, message } = await takeMessage(db, viewer.userId, messageId);
  switch (message.type) {
    case 'image': {
      const [upload] = await db.select().from(media).where(eq(media.path, message.meta.mediaPath));
      const { path, thumbPath } = found(upload);
      const url = mediaUrl(context, viewer, path);
      return { type: 'image', url, thumbUrl: mediaUrl(context, viewer, thumbPath) };
    }
    case 'resume': {
      const cards = await readSeekerCards(context, viewer, [seat.seekerId]);
      return { type: 'resume', seeker: cards.get(seat.seekerId) ?? null };
    }
    case 'job': {
      const { jobId } = message.meta;
      const job = found((await readJobSummaries(db, [jobId])).get(jobId));
      return { type: 'job', job: chatJobOf(job), institutionName: job.institutionName };
    }
    case 'contact':
      return {
        type: 'contact',
        kind: message.meta.kind,
        value: await readPeerContact(db, seat, message),
      };
    default:
      throw new ApiError('not_found');
  }
}
