export async function importDeferred(): Promise<typeof import('../deferred')> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a phone has one bundle
  return require('../deferred');
}
