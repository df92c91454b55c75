const KB = 1024;
const MB = 1024 * KB;

/** Lengths count code points. */
export const limits = {
  payloadBytes: 100 * KB,
  pageSize: { usual: 20, max: 100 },
  name: 60,
  jobTitle: 60,
  shortText: 200,
  longText: 5000,
  message: 2000,
  searchQuery: 100,
  password: { min: 8, max: 128 },
  salary: { min: 1000, max: 200_000, spread: 3 },
  openJobsPerInstitution: 500,
  headcount: 999,
  newConversationsPerDay: 150,
  messagesPerUser: { points: 200, seconds: 10 },
  requestsPerUser: { points: 600, seconds: 10 },
  failedPasswords: { points: 10, seconds: 15 * 60 },
  oneTimeCode: { resendSeconds: 60, tries: 5, validSeconds: 5 * 60 },
  codesPerPhone: { points: 20, seconds: 24 * 60 * 60 },
  // A carrier puts many people behind one address, so these leave room for 200.
  signedOutRequestsPerAddress: { points: 6000, seconds: 10 },
  passwordChecksPerAddress: { points: 2000, seconds: 60 },
  codesPerAddress: { points: 1000, seconds: 60 * 60 },
  image: { bytes: 10 * MB, pixels: 110_000_000, longEdge: 2048 },
  video: { bytes: 100 * MB, seconds: 60 },
  works: 30,
  colleagueInvites: { unused: 20, validDays: 7 },
  liveConsultantRequests: 50,
  shortlist: 20,
  ticketsPerUser: { points: 20, seconds: 24 * 60 * 60 },
  reportsPerUser: { points: 30, seconds: 24 * 60 * 60 },
  learningBody: 20_000,
  mediaBytesPerUser: 4096 * MB,
} as const;
