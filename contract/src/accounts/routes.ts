import { z } from 'zod';
import type { Routes } from '../route';
import {
  adminSetup,
  codeRequest,
  codeSignIn,
  passwordChange,
  passwordReset,
  passwordSignIn,
  profile,
  profileChange,
  refreshRequest,
  registration,
  session,
} from './schemas';

export const accountsRoutes = {
  'POST /auth/otp/request': {
    summary: 'Send a one-time code',
    access: 'anyone',
    body: codeRequest,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in by code; `role` applies to a new account only',
    access: 'anyone',
    body: codeSignIn,
    result: session,
  },
  'POST /auth/register': {
    summary: 'Create an account',
    access: 'anyone',
    body: registration,
    result: session,
    creates: true,
  },
  'POST /auth/login': {
    summary: 'Sign in by password',
    access: 'anyone',
    body: passwordSignIn,
    result: session,
  },
  'POST /auth/refresh': {
    summary: 'Rotate the tokens; a repeat gets the same refresh token',
    access: 'anyone',
    body: refreshRequest,
    result: session,
  },
  'POST /auth/logout': {
    summary: 'End the session and its sockets',
    access: 'anyone',
    body: refreshRequest,
  },
  'POST /auth/setup': {
    summary: 'Create the first admin with the link that the server printed',
    access: 'anyone',
    body: adminSetup,
    result: session,
    creates: true,
  },
  'POST /auth/reset': {
    summary: 'Set a password with a link from an admin',
    access: 'anyone',
    body: passwordReset,
    result: session,
  },
  'GET /me': { summary: 'The own account', access: 'user', result: profile },
  'PATCH /me': {
    summary: 'Change the name, role or notifications',
    access: 'user',
    body: profileChange,
    result: profile,
  },
  'PUT /me/password': {
    summary: 'Change the password and end other sessions',
    access: 'user',
    body: passwordChange,
  },
  'GET /me/export': {
    summary: 'A copy of the own data',
    access: 'user',
    result: z.record(z.string(), z.unknown()),
  },
} as const satisfies Routes;
