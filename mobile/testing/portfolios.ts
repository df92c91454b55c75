import type { Portfolio, WorkItem } from '@art-jobs/contract/seekers/portfolio';
import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import { expectations, seeker } from './accounts';

export const seekerCard: SeekerCard = {
  ...expectations,
  userId: seeker.id,
  displayName: seeker.displayName,
  avatarUrl: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
};

export function workNamed(caption: string): WorkItem {
  return {
    id: `id-${caption}`,
    seekerId: seeker.id,
    kind: 'image',
    mediaPath: `${caption}.jpg`,
    thumbPath: `${caption}-thumb.jpg`,
    mediaUrl: `/api/media/${caption}.jpg`,
    thumbUrl: `/api/media/${caption}-thumb.jpg`,
    width: 640,
    height: 480,
    caption,
    order: 0,
  };
}

export const portfolio: Portfolio = {
  ...seekerCard,
  bio: 'I teach piano to children.',
  works: ['Recital', 'Duet', 'Class'].map(workNamed),
  experiences: [
    {
      id: 'id-school',
      seekerId: seeker.id,
      kind: 'education',
      org: 'Sichuan Conservatory',
      title: 'Piano, BA',
      start: '2016-09-01',
      end: '2020-06-01',
    },
  ],
};
