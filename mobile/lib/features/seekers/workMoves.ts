import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import { t } from '@/lib/i18n';

export interface WorkMove {
  name: 'moveFirst' | 'moveEarlier' | 'moveLater';
  label: string;
  /** The gallery after the move. */
  works: WorkItem[];
}

/** The ways to reorder without dragging. */
export function movesOf(works: WorkItem[], work: WorkItem): WorkMove[] {
  const from = works.findIndex(({ id }) => id === work.id);
  const others = works.filter(({ id }) => id !== work.id);
  const targets = [
    { name: 'moveFirst', to: 0, applies: from > 1 },
    { name: 'moveEarlier', to: from - 1, applies: from > 0 },
    { name: 'moveLater', to: from + 1, applies: from < others.length },
  ] as const;
  return targets
    .filter(({ applies }) => applies)
    .map(({ name, to }) => ({
      name,
      label: t(`portfolio.${name}`),
      works: [...others.slice(0, to), work, ...others.slice(to)],
    }));
}
