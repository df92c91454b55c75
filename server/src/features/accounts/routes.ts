import type { Context, Feature } from '../../platform/feature';
import { addressOf } from '../../platform/http/address';
import { setUpFirstAdmin } from './admins';
import { exportData } from './exportData';
import { clearExpiredLinks } from './oneTimeLinks';
import { createPasswordService } from './passwords';
import { createPhoneCodeService } from './phoneCodes';
import { changeProfile, readProfile } from './profile';
import { closeOrphanedSockets, endExpiredSessions, refreshSession, signOut } from './sessions';

export function createAccountsFeature(context: Context): Feature {
  const passwords = createPasswordService(context);
  const codes = createPhoneCodeService(context);
  context.realtime.onRelayGap(() => closeOrphanedSockets(context));

  return {
    handlers: {
      'POST /auth/otp/request': ({ body, request }) => codes.send(body.phone, addressOf(request)),
      'POST /auth/otp/verify': ({ body }) => codes.signIn(body),
      'POST /auth/register': ({ body, request }) => passwords.register(body, addressOf(request)),
      'POST /auth/login': ({ body, request }) => passwords.signIn(body, addressOf(request)),
      'POST /auth/refresh': ({ body }) => refreshSession(context, body.refreshToken),
      'POST /auth/logout': ({ body }) => signOut(context, body.refreshToken),
      'POST /auth/setup': ({ body }) => setUpFirstAdmin(context, body),
      'POST /auth/reset': ({ body }) => passwords.reset(body),
      'GET /me': ({ viewer }) => readProfile(context, viewer),
      'GET /me/export': ({ viewer }) => exportData(context, viewer),
      'PATCH /me': ({ viewer, body }) => changeProfile(context, viewer, body),
      'PUT /me/password': ({ viewer, body, request }) =>
        passwords.change(viewer, body, addressOf(request)),
    },
    tasks: [
      {
        name: 'clear-expired-credentials',
        everyMs: 60 * 60 * 1000,
        async run() {
          await endExpiredSessions(context);
          await clearExpiredLinks(context);
          await codes.clearExpired();
        },
      },
    ],
  };
}
