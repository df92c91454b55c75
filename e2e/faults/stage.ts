import type { Session } from '@art-jobs/contract/accounts/schemas';
import type { Cleanups } from '@art-jobs/server/platform/cleanups';
import type { Settings } from '@art-jobs/server/testing/processes/serverProcess';
import {
  embeddedInstall,
  sharedInstall,
  startNode,
  startServices,
  withInstall,
  type Node,
  type Services,
} from './installs';
import { startMixedLoad, type MixedLoad } from './mixedLoad';
import { seedPair, times, type Pair } from './people';

export interface Scale {
  pairs: number;
  kills: number;
  /** Clients that only hold a socket, for the rush of reconnections. */
  crowd: number;
}

/** Running servers under mixed load. */
export interface Stage {
  scale: Scale;
  settings: Settings;
  nodes: Node[];
  /** Null on the embedded store. */
  services: Services | null;
  load: MixedLoad;
  crowd: Session[];
}

export type Store = 'embedded' | 'postgres';

/** One process on the embedded store, or two on PostgreSQL, Redis and S3. */
export async function setStage(store: Store, scale: Scale, cleanups: Cleanups): Promise<Stage> {
  const services = store === 'postgres' ? await startServices(cleanups) : null;
  const settings = await (services ? sharedInstall(services, cleanups) : embeddedInstall(cleanups));
  const [pairs, crowd] = await withInstall(
    settings,
    async (server): Promise<[Pair[], Session[]]> => [
      await times(scale.pairs, () => seedPair(server)),
      await times(scale.crowd, async () => (await server.user()).newSession()),
    ],
  );

  const nodes = await times(services ? 2 : 1, () => startNode(settings, cleanups));
  const load = startMixedLoad(nodes, pairs);
  cleanups.add(load.stop);
  await load.untilAllSucceed();
  return { scale, settings, nodes, services, load, crowd };
}
