import { randomUUID } from 'node:crypto';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import type { RouteInput, RouteOutput } from '@art-jobs/contract/api';
import type { Role, VerifyState } from '@art-jobs/contract/vocabulary';
import jwt from 'jsonwebtoken';
import { hashPassword } from '../features/accounts/passwords';
import { refreshSession, startSession } from '../features/accounts/sessions';
import { createUser, findUserByEmail } from '../features/accounts/users';
import { found } from '../platform/http/ApiError';
import type { Platform } from '../platform/platform';
import { plainJpeg, uploadImage } from './mediaSamples';
import { createTestClient, type TestClient } from './testClient';

export const TEST_PASSWORD = 'test-password';

export interface TestUser extends TestClient {
  id: string;
  email: string;
  /** Starts another session, as a browser or a second phone would. */
  newSession(): Promise<Session>;
}

export interface TestEmployer extends TestUser {
  institutionId: string;
}

type SeekerInput = RouteInput<'PUT /me/seeker'>['body'];
type InstitutionInput = RouteInput<'POST /institutions'>['body'];
type JobInput = RouteInput<'POST /jobs'>['body'];
type EmployerOptions = Partial<InstitutionInput> & {
  displayName?: string;
  verifyState?: VerifyState;
};

export const PIANO_JOB: JobInput = {
  title: '钢琴老师',
  discipline: 'music',
  type: 'fullTime',
  city: '510100',
  salaryMin: 8000,
  salaryMax: 12_000,
  description: '负责少儿一对一课程。',
  requirements: '音乐专业本科。',
  headcount: 1,
  state: 'open',
};

/** People and records, made through the API as users make them. */
export interface Fixtures {
  /** An account with nothing else. */
  user(role?: Role, displayName?: string): Promise<TestUser>;
  /** By default: music, Chengdu, 8,000–12,000, looking, visible. */
  seeker(profile?: Partial<SeekerInput>): Promise<TestUser>;
  /** The owner of a new institution, approved by default. */
  employer(options?: EmployerOptions): Promise<TestEmployer>;
  /** By default open, and a perfect match for the default seeker. */
  job(employer: TestClient, job?: Partial<JobInput>): Promise<RouteOutput<'POST /jobs'>>;
  image(owner: TestClient): Promise<RouteOutput<'POST /media'>>;
}

export function createFixtures(platform: Platform, url: string): Fixtures {
  const passwordHash = hashPassword(TEST_PASSWORD);
  let admin: Promise<TestUser> | undefined;

  const fixtures: Fixtures = {
    async user(role = 'seeker', displayName = '') {
      const email = `${randomUUID()}@example.com`;
      const user = await createUser(platform.db, platform.clock.now(), {
        role,
        email,
        displayName,
        passwordHash: await passwordHash,
      });
      let session = await startSession(platform, user);
      // Stays signed in when a test moves the clock, as the app would.
      const client = createTestClient(url, async () => {
        const { exp = 0 } = jwt.decode(session.accessToken, { json: true })!;
        if (exp * 1000 <= platform.clock.now().getTime()) {
          session = await refreshSession(platform, session.refreshToken).catch(() => session);
        }
        return session.accessToken;
      });
      const newSession = async (): Promise<Session> =>
        startSession(platform, found(await findUserByEmail(platform.db, email)));
      return { ...client, id: user.id, email, newSession };
    },
    async seeker(profile) {
      const seeker = await fixtures.user('seeker');
      await seeker.call('PUT /me/seeker', {
        body: {
          displayName: '林晓雨',
          discipline: 'music',
          city: '510100',
          yearsExp: 3,
          salaryMin: 8000,
          salaryMax: 12_000,
          status: 'looking',
          visible: true,
          ...profile,
        },
      });
      return seeker;
    },
    async employer({ displayName = '周明远', verifyState = 'approved', ...institution } = {}) {
      const owner = await fixtures.user('employer', displayName);
      const { mediaPath: licencePath } = await fixtures.image(owner);
      const creditCode = `91${randomUUID().replaceAll('-', '').slice(0, 16).toUpperCase()}`;
      const { id } = await owner.call('POST /institutions', {
        body: {
          name: '青禾音乐学校',
          creditCode,
          city: '510100',
          disciplines: ['music'],
          licencePath,
          title: '校长',
          ...institution,
        },
      });
      if (verifyState !== 'pending') {
        const reviewer = await (admin ??= fixtures.user('admin', 'Admin'));
        const rejectReason =
          verifyState === 'rejected' ? 'The licence photo is unreadable' : undefined;
        await reviewer.call('POST /admin/institutions/:id/review', {
          params: { id },
          body: { verifyState, rejectReason },
        });
      }
      return { ...owner, institutionId: id };
    },
    job: (employer, job) => employer.call('POST /jobs', { body: { ...PIANO_JOB, ...job } }),
    image: async (owner) => uploadImage(owner, await plainJpeg()),
  };
  return fixtures;
}
