import { createApp } from '../app';
import { createAdminSetupLink } from '../features/accounts/admins';
import { serveControl } from '../operation/controlServer';
import { joinServers } from '../operation/joinServers';
import { openInSteps } from '../platform/cleanups';
import type { Config } from '../platform/config';
import { clearPartialFiles, diskStorageDir } from '../platform/storage/diskStorage';
import { listen, stopOnSignal } from './serving';

function describeStores({ database, s3, dataDir }: Config): string[] {
  return [
    `Records: ${database.kind === 'server' ? 'PostgreSQL at DATABASE_URL' : dataDir}`,
    `Media:   ${s3 ? `bucket ${s3.bucket}` : diskStorageDir(dataDir)}`,
  ];
}

export function start(config: Config): Promise<void> {
  return openInSteps(async (cleanups) => {
    const platform = await joinServers(config, cleanups);
    if (!config.s3) await clearPartialFiles(diskStorageDir(config.dataDir));
    const app = await createApp(platform);
    cleanups.add(() => app.close());
    if (config.database.kind === 'disk') cleanups.add(await serveControl(app.context));

    const url = await listen(app, platform);
    const setupLink = await createAdminSetupLink(platform, config.publicUrl ?? url);
    stopOnSignal(cleanups, platform);

    const lines = [`Art Jobs is running at ${url}`, ...describeStores(config)];
    if (!platform.sms) lines.push('Phone sign-in is off until SMS_WEBHOOK_URL is set.');
    if (setupLink) lines.push(`Create the first admin with this one-time link: ${setupLink}`);
    console.log(lines.join('\n'));
  });
}
