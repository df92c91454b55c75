import type { Config } from './config';

export interface SmsGateway {
  /** Rejects when the code was not handed over for delivery. */
  sendCode(phone: string, code: string): Promise<void>;
}

/** Under the app's 15 s, so that the user hears why. */
const TIMEOUT_MS = 10_000;

export function createSmsWebhook({ url, token }: NonNullable<Config['smsWebhook']>): SmsGateway {
  return {
    async sendCode(phone, code) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ phone, code }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS webhook answered ${response.status}`);
    },
  };
}
