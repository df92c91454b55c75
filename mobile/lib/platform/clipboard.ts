import { setStringAsync } from 'expo-clipboard';
import { t } from '@/lib/i18n';
import { toast } from '@/stores/toast';

/** Copies the text, and says so. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast(t('common.copied'));
  else toast(t('common.copyFailed'), 'danger');
}
