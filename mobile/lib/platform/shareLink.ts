import { Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android's share sheet ignores a separate `url`.
  await Share.share({ title, message: `${title}\n${url}` });
}
