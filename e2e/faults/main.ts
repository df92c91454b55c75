// Usage: npm run faults [-- embedded|postgres]
import { createCleanups } from '@art-jobs/server/platform/cleanups';
import { printTable, progress } from '../../bench/support/report';
import { FAULTS, survive } from './faults';
import { setStage, type Scale, type Store } from './stage';

const FULL_SCALE: Scale = { pairs: 8, kills: 20, crowd: 5000 };
const STORES: Store[] = ['embedded', 'postgres'];

const asked = process.argv.slice(2);
const stores = STORES.filter((store) => asked.length === 0 || asked.includes(store));
if (stores.length === 0) {
  console.error(`Usage: npm run faults [-- ${STORES.join('|')}]`);
  process.exit(1);
}
// Leaving through exit() ends the servers that were started.
process.on('SIGINT', () => process.exit(130));

const rows = [];
for (const store of stores) {
  const cleanups = createCleanups();
  try {
    progress(`${store}: setting up…`);
    const stage = await setStage(store, FULL_SCALE, cleanups);
    for (const fault of FAULTS.filter(({ stores }) => stores.includes(store))) {
      progress(`${store}: ${fault.name}…`);
      const { acknowledged, healedInMs } = await survive(fault, stage);
      rows.push({
        Store: store,
        Fault: fault.name,
        'Acknowledged and read back': acknowledged,
        'Healed in (s)': healedInMs / 1000,
      });
    }
  } finally {
    await cleanups.run();
  }
}
printTable(rows);
process.exit(0);
