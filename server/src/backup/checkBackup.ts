import { createHash } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../platform/operatorError';
import { readArchive } from './archive';
import {
  FOOTER_ENTRY,
  footerSchema,
  HEADER_ENTRY,
  headerSchema,
  type Footer,
  type Header,
  type Progress,
} from './format';

async function readWhole(file: string, progress: Progress): Promise<Header & Footer> {
  const hash = createHash('sha256');
  let header: Header | undefined;
  let footer: Footer | undefined;
  let entries = 0;

  async function* hashed(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }

  for await (const { name, content } of readArchive(file)) {
    progress('Checking the backup', entries++);
    if (!header && name !== HEADER_ENTRY) throw new Error('it is some other archive');
    if (name === FOOTER_ENTRY) {
      footer = footerSchema.parse(await json(content));
      continue;
    }
    hash.update(name);
    if (header) for await (const chunk of content) hash.update(chunk);
    else header = headerSchema.safeParse(await json(hashed(content))).data;
    if (!header) throw new Error('its format is unknown to this release');
  }
  if (!header || !footer) throw new Error('it is cut short');
  if (footer.sha256 !== hash.digest('hex')) throw new Error('its checksum does not match');
  return { ...header, ...footer };
}

/** Reads the whole file, so that a damaged one is refused before anything is written. */
export function checkBackup(file: string, progress: Progress): Promise<Header & Footer> {
  return readWhole(file, progress).catch((error: unknown) => {
    throw OperatorError.because(`${file} is not a whole Art Jobs backup`, error);
  });
}
