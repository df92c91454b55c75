import { newConsultantRequest } from '@art-jobs/contract/consultants/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { api } from '@/lib/api/api';
import { invalidate } from '@/lib/api/queryClient';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { formatCity } from '@/lib/format/city';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';

interface NewRequestSheetProps {
  /** The job that the employer came from. */
  jobId?: string;
  onClose: () => void;
}

export function NewRequestSheet({ jobId = '', onClose }: NewRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const open = usePagedQuery('GET /me/jobs', { query: { state: 'open' } }, { persist: true });
  // It may be a draft, or lie past the first page.
  const given = useApiQuery(
    'GET /me/jobs/:id',
    { params: { id: jobId } },
    { enabled: !!jobId },
  ).data;
  const others = open.items?.filter(({ id }) => id !== given?.id);
  const jobs = given ? [given, ...(others ?? [])] : others;

  const form = useSchemaForm({
    schema: newConsultantRequest,
    defaults: { jobId, note: '' },
    draft: `consultantRequest:${jobId}`,
    toInput: (values) => ({ ...values, jobId: values.jobId || undefined }),
    errorFields: { job_closed: 'jobId' },
    async onSubmit(body) {
      await api('POST /consultant-requests', { body });
      void invalidate('GET /consultant-requests');
      toast(t('consultants.sent'));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('consultants.ask')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common.submit')}
          disabled={!jobs?.length}
          className="flex-1"
        />
      }
    >
      <DraftNotice form={form} />
      <QueryState query={{ ...open, data: jobs, refetch: open.refresh }}>
        {(choices) =>
          choices.length === 0 ? (
            <Notice message={t('consultants.noJobs')} />
          ) : (
            <ChoiceField
              control={form.control}
              name="jobId"
              label={t('consultants.job')}
              options={choices.map(({ id, title, city }) => ({
                value: id,
                label: `${title} · ${formatCity(city)}`,
              }))}
            />
          )
        }
      </QueryState>
      {open.hasMore && (
        <Button
          variant="ghost"
          label={t('common.more')}
          loading={open.isLoadingMore}
          onPress={open.loadMore}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('consultants.note')}
        placeholder={t('consultants.noteHint')}
        optional
        multiline
      />
    </Sheet>
  );
}
