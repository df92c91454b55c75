import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { addAdmin } from '../features/accounts/admins';
import { askRunningServer } from '../operation/controlClient';
import type { Config } from '../platform/config';
import { openPlatform } from '../platform/openPlatform';
import { OperatorError } from '../platform/operatorError';

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const ask = (message: string): Promise<string> =>
    promptPassword({ message }).catch(() => Promise.reject(new OperatorError('Cancelled.')));
  const password = await ask('Password:');
  if (password !== (await ask('Again:'))) throw new OperatorError('The passwords differ.');
  return password;
}

export async function admin(config: Config, email: string): Promise<void> {
  const password = await readPassword();
  const answer = await askRunningServer(config, { command: 'addAdmin', email, password });
  answer?.release();
  if (!answer) {
    const platform = await openPlatform(config);
    await addAdmin(platform, email, password).finally(platform.close);
  }
  console.log(`${email} can now sign in as an admin.`);
}
