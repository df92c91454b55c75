/** Keys of the platform's PostgreSQL advisory locks. */
export const ADVISORY_LOCKS = {
  migration: 0x61_72_74_01,
  joining: 0x61_72_74_02,
  seat: 0x61_72_74_03,
};
