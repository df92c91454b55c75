import { verificationRequest, type Institution } from '@art-jobs/contract/institutions/schemas';
import type { Discipline } from '@art-jobs/contract/vocabulary';
import { api } from '@/lib/api/api';
import { setApiData } from '@/lib/api/useApiQuery';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { t } from '@/lib/i18n';
import { refreshMe } from '@/lib/session/profile';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

type VerificationValues = Record<
  'name' | 'creditCode' | 'city' | 'licencePath' | 'displayName' | 'title',
  string
> & { disciplines: Discipline[] };

// The API lets a client leave the name out, but seekers need to know whom they are talking to.
const schema = verificationRequest.required({ displayName: true });

/** A first application or, given the institution, its next version. */
export function useVerificationForm(
  institution: Institution | undefined,
  onSaved?: () => void,
): SchemaForm<VerificationValues> {
  const { displayName, membership } = useMe();
  const latest = institution?.submission;
  return useSchemaForm({
    schema,
    defaults: {
      name: latest?.name ?? '',
      creditCode: latest?.creditCode ?? '',
      city: institution?.city ?? '',
      disciplines: institution?.disciplines ?? [],
      licencePath: latest?.licencePath ?? '',
      displayName,
      title: membership?.title ?? '',
    },
    draft: `verification:${institution?.id ?? 'new'}`,
    toInput: (values) => ({ ...values, replaces: latest?.version }),
    errorFields: { credit_code_taken: 'creditCode' },
    async onSubmit(body) {
      const saved = await api('POST /institutions', { body });
      setApiData('GET /me/institution', {}, saved);
      await refreshMe();
      toast(t(saved.submission.state === 'pending' ? 'institutions.submitted' : 'common.saved'));
      onSaved?.();
    },
  });
}
