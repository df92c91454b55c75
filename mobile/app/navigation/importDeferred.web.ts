export function importDeferred(): Promise<typeof import('../deferred')> {
  return import('../deferred');
}
