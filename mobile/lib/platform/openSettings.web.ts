import { t } from '@/lib/i18n';
import { toast } from '@/stores/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  toast(t('common.browserSettings'), 'neutral');
}
