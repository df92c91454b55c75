export const SETTINGS_HELP = `
Settings, read from the environment (docs/operating.md has them all):
  PORT, HOST        where to listen (3000, 127.0.0.1)
  DATA_DIR          the embedded database and media (your user's data directory)
  PUBLIC_URL        the address that users open, such as https://jobs.example.com
  TRUST_PROXY       how many proxies stand in front of the server
  TIME_ZONE         where the day turns (Asia/Shanghai)
  SMS_WEBHOOK_URL   receives sign-in codes; without it, sign-in is by email only
  DATABASE_URL      PostgreSQL 15 or later, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
                    S3-compatible storage, in place of the data folder
  REDIS_URL         Redis or Valkey, to run several processes`;
