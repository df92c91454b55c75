import { copyText } from './clipboard';

/** Copies the link: WeChat's browser and most desktop ones have no share sheet. */
export function shareLink(_title: string, url: string): Promise<void> {
  return copyText(url);
}
