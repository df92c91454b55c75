import { createAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import type { Server } from 'socket.io';
import type { Platform } from '../platform';

/** Repairs this process's sockets from the database, for whatever happened since the given time. */
export type GapListener = (since: Date) => Promise<void>;

export interface Relay {
  onGap(listener: GapListener): void;
  close(): void;
}

const CHECK_MS = 1000;
/** Covers a commit that was in flight at the last check, and other processes that reconnect later. */
const MARGIN_MS = 5000;

/** Carries events between processes through Redis, whose pub/sub keeps nothing while a link is down. */
export function startRelay({ clock, log }: Platform, redis: Redis, io: Server): Relay {
  const options = {
    lazyConnect: false,
    enableOfflineQueue: true,
    maxRetriesPerRequest: null,
    commandTimeout: undefined,
  };
  const publisher = redis.duplicate(options);
  const subscriber = redis.duplicate(options);
  const links = [publisher, subscriber];
  const listeners: GapListener[] = [];
  let gap: { since: number; until: number } | null = null;
  let isRepairing = false;

  function openGap(since: number): void {
    gap = { since: Math.min(since, gap?.since ?? since), until: clock.now().getTime() + MARGIN_MS };
  }

  async function repair(): Promise<void> {
    if (!gap || isRepairing) return;
    const now = clock.now().getTime();
    const { since, until } = gap;
    const isDown = links.some((link) => link.status !== 'ready');
    gap =
      isDown || now < until
        ? { since: now - MARGIN_MS, until: isDown ? now + MARGIN_MS : until }
        : null;
    isRepairing = true;
    try {
      for (const listener of listeners) await listener(new Date(since));
    } catch (error) {
      log.error({ err: error }, 'could not repair a relay gap');
      openGap(since);
    } finally {
      isRepairing = false;
    }
  }

  let publisherLostAt: number | null = null;
  for (const link of links) {
    link.on('error', (error) => log.debug({ err: error }, 'relay link failed'));
    link.on('close', () => openGap(clock.now().getTime() - MARGIN_MS));
  }
  publisher.on('close', () => (publisherLostAt ??= clock.now().getTime() - MARGIN_MS));
  publisher.on('ready', () => {
    // The others may never have lost their links, and so not know what they missed from here.
    if (publisherLostAt !== null) io.serverSideEmit('relay.gap', publisherLostAt);
    publisherLostAt = null;
  });
  io.on('relay.gap', openGap);

  // The adapter neither awaits nor catches a publish, and a queue would grow for the whole outage.
  const publish = publisher.publish.bind(publisher);
  publisher.publish = async (channel, message) =>
    publisher.status === 'ready' ? publish(channel, message).catch(() => 0) : 0;
  io.adapter(createAdapter(publisher, subscriber));

  const timer = setInterval(() => void repair(), CHECK_MS);
  return {
    onGap: (listener) => listeners.push(listener),
    close() {
      clearInterval(timer);
      for (const link of links) link.disconnect();
    },
  };
}
