import { basename, join } from 'node:path';
import { listSources } from './buildIfStale.mjs';
import { readJson, root } from './shell.mjs';

export const serverBuild = {
  label: 'Building the server',
  sources: ['server/src', 'contract/src', 'package.json'],
  async build(outdir) {
    const esbuild = await import('esbuild');
    const workers = listSources('server/src').filter((file) => file.endsWith('.worker.ts'));
    await esbuild.build({
      absWorkingDir: root,
      entryPoints: [
        { in: 'server/src/cli/main.ts', out: 'cli' },
        ...workers.map((file) => ({ in: file, out: basename(file, '.ts') })),
      ],
      outdir,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      charset: 'utf8',
      external: Object.keys(readJson(join(root, 'package.json')).dependencies),
    });
  },
};
