import type { ErrorCode } from '@art-jobs/contract/errors';
import type { Problems } from '@art-jobs/contract/problems';
import { validate } from '@art-jobs/contract/validate';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isApiError } from '@/lib/api/ApiError';
import { errorText, problemText } from '@/lib/api/errorText';
import { showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { readDraft, writeDraft } from '@/stores/drafts';
import { toast } from '@/stores/toast';

interface FormOptions<Values, Schema extends z.ZodType> {
  schema: Schema;
  /** A value for every field, read once. A number is typed as text, so give it as a string. */
  defaults: Values;
  /** Keeps what is typed under this name until it is saved. Never for passwords or codes. */
  draft?: string;
  /** Makes the schema's input from the fields, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** Refusals that belong under a field, such as `{ email_taken: 'email' }`. */
  errorFields?: Partial<Record<ErrorCode, keyof Values & string>>;
  /** Gets the parsed value. What it throws is shown, and the form keeps its text. */
  onSubmit: (value: z.output<Schema>) => unknown;
  /** Gets the wrong fields' names, for a stepped form to go back to the first. */
  onInvalid?: (fields: string[]) => void;
}

export interface FormStatus {
  submit: () => Promise<void>;
  submitting: boolean;
  /** The last try got no answer from the server. */
  unanswered: boolean;
  draftRestored: boolean;
  discardDraft: () => void;
}

export type SchemaForm<Values extends FieldValues> = UseFormReturn<Values> & FormStatus;

/** Past this many fields, a wrong one may be scrolled out of sight. */
const FIELDS_IN_VIEW = 4;

function messagesByField(problems: Problems): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const [path, problem] of Object.entries(problems)) {
    messages[path.split('.')[0] ?? path] ??= problemText(problem);
  }
  return messages;
}

/** Binds a form to a schema of the contract, so that the app and the server agree on every rule. */
export function useSchemaForm<Values extends FieldValues, Schema extends z.ZodType>({
  schema,
  defaults,
  draft,
  toInput = (values) => values,
  errorFields = {},
  onSubmit,
  onInvalid,
}: FormOptions<Values, Schema>): SchemaForm<Values> {
  const [initial] = useState(defaults);
  const [restored, setRestored] = useState(() => (draft ? readDraft<Values>(draft) : undefined));
  const [unanswered, setUnanswered] = useState(false);

  const form = useForm<Values>({
    defaultValues: { ...initial, ...restored } as DefaultValues<Values>,
    resolver(values) {
      const result = validate(schema, toInput(values));
      if (result.ok) return { values, errors: {} };
      const errors = Object.entries(messagesByField(result.problems)).map(([field, message]) => [
        field,
        { type: 'schema', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const isEdited = JSON.stringify(values) !== JSON.stringify(initial);
          if (draft) writeDraft(draft, isEdited ? { ...values } : undefined);
          // Changing one field can right another, as with the two ends of a range.
          const wrong = (Object.keys(values) as Path<Values>[]).filter(
            (field) => form.getFieldState(field).invalid,
          );
          if (wrong.length > 0) void form.trigger(wrong);
        },
      }),
    [form, draft, initial],
  );

  function reportInvalid(messages: Record<string, string | undefined>): void {
    const fields = Object.keys(messages);
    const withoutField = fields.find((field) => !(field in initial));
    haptic('error');
    if (withoutField) toast(messages[withoutField] ?? t('common.checkFields'), 'danger');
    else if (Object.keys(initial).length > FIELDS_IN_VIEW)
      toast(t('common.checkFields'), 'neutral');
    onInvalid?.(fields);
  }

  function reportFailure(error: unknown): void {
    if (!isApiError(error)) return showError(error);
    setUnanswered(error.status === 0);
    const field = errorFields[error.code as ErrorCode];
    const messages = field ? { [field]: errorText(error) } : messagesByField(error.problems ?? {});
    if (Object.keys(messages).length === 0) return showError(error);
    for (const [name, message] of Object.entries(messages)) {
      form.setError(name as Path<Values>, { type: 'server', message });
    }
    reportInvalid(messages);
  }

  async function save(values: Values): Promise<void> {
    setUnanswered(false);
    try {
      await onSubmit(schema.parse(toInput(values)));
      if (draft) writeDraft(draft, undefined);
      setRestored(undefined);
    } catch (error) {
      reportFailure(error);
    }
  }

  const submitting = form.formState.isSubmitting;
  const submit = form.handleSubmit(save, (errors) =>
    reportInvalid(
      Object.fromEntries(
        Object.entries(errors).map(([field, error]) => [field, error?.message as string]),
      ),
    ),
  );

  return {
    ...form,
    submit: async () => (submitting ? undefined : submit()),
    submitting,
    unanswered,
    draftRestored: restored !== undefined,
    discardDraft() {
      form.reset(initial);
      if (draft) writeDraft(draft, undefined);
      setRestored(undefined);
    },
  };
}
