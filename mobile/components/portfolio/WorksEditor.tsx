import { limits } from '@art-jobs/contract/limits';
import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import { useState, type ReactElement } from 'react';
import { MediaViewer } from '@/components/media/MediaViewer';
import { UploadTile } from '@/components/media/UploadTile';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errorText';
import { useReorderWorks } from '@/lib/features/seekers/ownPortfolio';
import {
  addWorks,
  cancelWorkUpload,
  startWorkUpload,
  useWorkUploads,
} from '@/lib/features/seekers/workUploads';
import { useTranslation } from '@/lib/i18n';
import { SortableWorks } from './SortableWorks';
import { TileGrid } from './TileGrid';
import { WorkSheet } from './WorkSheet';

export function WorksEditor({ works }: { works: WorkItem[] }): ReactElement {
  const { t } = useTranslation();
  const uploads = useWorkUploads();
  const reorder = useReorderWorks();
  const [opened, setOpened] = useState<{ id: string; isFullScreen?: boolean }>();
  const work = works.find(({ id }) => id === opened?.id);
  const close = (): void => setOpened(undefined);
  const room = limits.works - works.length - uploads.length;
  const causes = new Set(uploads.flatMap(({ error }) => (error ? errorText(error) : [])));

  return (
    <Section
      title={t('portfolio.works')}
      action={<Text tone="muted">{`${works.length} / ${limits.works}`}</Text>}
    >
      {works.length > 0 && <SortableWorks works={works} onReorder={reorder} onOpen={setOpened} />}
      {uploads.length > 0 && (
        <TileGrid>
          {uploads.map((upload) => (
            <UploadTile
              key={upload.media.key}
              upload={upload}
              onRetry={() => startWorkUpload(upload.media)}
              onCancel={() => cancelWorkUpload(upload.media)}
            />
          ))}
        </TileGrid>
      )}
      {[...causes].map((cause) => (
        <Notice key={cause} tone="danger" message={cause} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('portfolio.addWork')}
        disabled={room <= 0}
        onPress={() => addWorks(room)}
      />
      <Text variant="caption" tone="muted">
        {room > 0
          ? t('portfolio.worksHint', { seconds: limits.video.seconds })
          : t('portfolio.worksFull', { limit: limits.works })}
        {works.length > 0 && `\n${t('portfolio.dragHint')}`}
      </Text>

      {work && opened?.isFullScreen && (
        <MediaViewer items={works} startAt={works.indexOf(work)} onClose={close} />
      )}
      {work && !opened?.isFullScreen && (
        <WorkSheet
          work={work}
          works={works}
          onReorder={reorder}
          onView={() => setOpened({ id: work.id, isFullScreen: true })}
          onClose={close}
        />
      )}
    </Section>
  );
}
