export async function importDeferred(): Promise<typeof import('../deferred')> {
  // A phone has one bundle; this only puts off running the code.
  return require('../deferred');
}
