import type { Config } from '../config';
import { diskStorageDir, openDiskStorage } from './diskStorage';
import type { OpenStorage } from './storage';

export async function openStorage(config: Pick<Config, 's3' | 'dataDir'>): Promise<OpenStorage> {
  if (!config.s3) return openDiskStorage(diskStorageDir(config.dataDir));
  // The SDK is slow to load, and most installs never need it.
  const { openS3Storage } = await import('./s3Storage');
  return openS3Storage(config.s3);
}
