import { z } from 'zod';
import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import {
  feedQuery,
  jobCard,
  jobChange,
  jobDetail,
  jobTotals,
  managedJob,
  managedJobsQuery,
  newJob,
  payQuery,
  payStanding,
} from './schemas';

export const jobsRoutes = {
  'GET /jobs': {
    summary: 'Open jobs. Without `tab`: Recommended for a seeker, Latest for anyone else',
    access: 'user',
    query: feedQuery,
    result: pageOf(jobCard),
  },
  'GET /jobs/pay': {
    summary: 'What such jobs pay; null with under five institutions in the whole country',
    access: 'user',
    query: payQuery,
    result: z.object({ standing: payStanding.nullable() }),
  },
  'GET /jobs/:id': {
    summary: 'One job, open or closed; a draft only for its institution',
    access: 'optional',
    result: jobDetail,
  },
  'POST /jobs': {
    summary: 'Save a draft, or publish once the institution is verified',
    access: 'member',
    body: newJob,
    result: managedJob,
    creates: true,
  },
  'PATCH /jobs/:id': {
    summary: 'Edit, publish, close or reopen',
    access: 'member',
    body: jobChange,
    result: managedJob,
  },
  'DELETE /jobs/:id': {
    summary: 'Delete; a job that was published then reads as closed',
    access: 'member',
  },
  'GET /institutions/:id/jobs': {
    summary: "An institution's open jobs, newest first",
    access: 'user',
    query: pageQuery,
    result: pageOf(jobCard),
  },
  'GET /me/jobs': {
    summary: "The own institution's jobs, newest first",
    access: 'member',
    query: managedJobsQuery,
    result: pageOf(managedJob),
  },
  'GET /me/jobs/totals': {
    summary: 'How many jobs are in each state, and how many applications are unopened',
    access: 'member',
    result: jobTotals,
  },
  'GET /me/jobs/:id': {
    summary: "One of the own institution's jobs",
    access: 'member',
    result: managedJob,
  },
  'GET /me/saved-jobs': {
    summary: 'Saved jobs, last saved first',
    access: 'seeker',
    query: pageQuery,
    result: pageOf(jobCard),
  },
  'PUT /me/saved-jobs/:jobId': { summary: 'Save a job', access: 'seeker' },
  'DELETE /me/saved-jobs/:jobId': { summary: 'Forget a saved job', access: 'seeker' },
} as const satisfies Routes;
