import { shareAsync } from 'expo-sharing';
import { currentUserId } from '@/stores/session';
import { fileOf } from './keptFiles';

/** Hands a text file to the user: through the share sheet, or in a browser as a download. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  // The receiving app may read it later, so it stays with the account's files until sign-out.
  const file = fileOf(`${currentUserId()}/${name}`);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
