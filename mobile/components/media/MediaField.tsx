import type { UploadedMedia } from '@art-jobs/contract/media/schemas';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errorText';
import { useSingleUpload } from '@/lib/features/media/useSingleUpload';
import { useTranslation } from '@/lib/i18n';
import { Picture } from './Picture';
import { UploadTile } from './UploadTile';

type Preview = Pick<UploadedMedia, 'mediaPath' | 'thumbUrl'>;

interface MediaFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  kind?: MediaKind;
  /** The file that the record already has. */
  saved?: Preview;
}

/** A form field whose value is an upload's `mediaPath`, or '' while there is none. */
export function MediaField<Values extends FieldValues>({
  control,
  name,
  kind = 'image',
  saved,
  ...look
}: MediaFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [latest, setLatest] = useState<Preview>();
  const { pending, pick, retry, cancel } = useSingleUpload(kind, (uploaded) => {
    setLatest(uploaded);
    field.onChange(uploaded.mediaPath);
  });
  const preview = [latest, saved].find((file) => file?.mediaPath === field.value);
  const action = t(field.value ? 'media.replace' : `media.choose.${kind}`);

  return (
    <Field {...look} error={pending?.error ? errorText(pending.error) : fieldState.error?.message}>
      <View className="h-40">
        {pending ? (
          <UploadTile upload={pending} onRetry={retry} onCancel={cancel} />
        ) : (
          <Pressable
            role="button"
            aria-label={`${look.label}: ${action}`}
            onPress={pick}
            className={clsx(
              'flex-1 items-center justify-center gap-1 overflow-hidden rounded-input border bg-surface active:opacity-70',
              !field.value && 'border-dashed',
              fieldState.invalid ? 'border-danger' : 'border-outline',
            )}
          >
            {preview ? (
              <Picture url={preview.thumbUrl} contentFit="contain" />
            ) : (
              <Icon
                name={field.value ? 'checkmark-circle' : 'cloud-upload-outline'}
                size={28}
                color={field.value ? 'success' : 'link'}
              />
            )}
            <View className={clsx('rounded-full bg-surface px-3 py-1', preview && 'mb-2 mt-auto')}>
              <Text variant="label" tone="link">
                {action}
              </Text>
            </View>
          </Pressable>
        )}
      </View>
      {look.optional && field.value && !pending ? (
        <Button
          variant="ghost"
          size="small"
          label={t('common.remove')}
          className="self-start"
          onPress={() => field.onChange('')}
        />
      ) : null}
    </Field>
  );
}
