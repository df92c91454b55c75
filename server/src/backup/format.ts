import { z } from 'zod';

/*
 * A backup is a tar file with these entries, in this order:
 *   header.json                  the format, and the migrations that the records fit
 *   media/KEY                    each stored file
 *   records/TABLE/N.json.gz      rows, each in PostgreSQL's own text form
 *   footer.json                  counts, sequences, and a SHA-256 of all that came before
 */
export const HEADER_ENTRY = 'header.json';
export const FOOTER_ENTRY = 'footer.json';
export const MEDIA_PREFIX = 'media/';
export const RECORDS_PREFIX = 'records/';

export const FORMAT = 'art-jobs-backup-1';

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof headerSchema>;

export const footerSchema = z.object({
  sha256: z.string(),
  records: z.number(),
  files: z.number(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  /** Files that were copied, and then deleted by their owners before the records were read. */
  droppedFiles: z.array(z.string()),
});
export type Footer = z.infer<typeof footerSchema>;

export type Progress = (step: string, count: number) => unknown;
