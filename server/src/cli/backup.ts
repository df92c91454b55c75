import type { Progress } from '../backup/format';
import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import type { Config } from '../platform/config';

const REPORT_EVERY_MS = 2000;

/** Prints each new step, and the count within a long one every few seconds. */
function printProgress(): Progress {
  let last = { step: '', at: 0 };
  return (step, count) => {
    if (step === last.step && Date.now() - last.at < REPORT_EVERY_MS) return;
    console.error(step === last.step ? `${step}… ${count.toLocaleString('en')}` : `${step}…`);
    last = { step, at: Date.now() };
  };
}

export async function backup(config: Config, file: string): Promise<void> {
  const { records, files, missingFiles } = await writeBackup(config, file, printProgress());
  for (const key of missingFiles) console.error(`Warning: ${key} is missing from storage.`);
  console.log(`Saved ${records} records and ${files} media files to ${file}`);
}

export async function restore(config: Config, file: string): Promise<void> {
  const { records, files } = await restoreBackup(config, file, printProgress());
  console.log(`Restored ${records} records and ${files} media files.`);
}
