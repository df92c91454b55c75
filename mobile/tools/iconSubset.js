const fs = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const fullFont = require.resolve(`${vendor}/Fonts/Ionicons.ttf`);
const fullGlyphs = require.resolve(`${vendor}/glyphmaps/Ionicons.json`);

/** Every quoted word of the app's source. An icon's name is always written out as one. */
async function quotedWords(projectRoot) {
  const words = new Set();
  for (const folder of ['app', 'components', 'lib']) {
    const root = path.join(projectRoot, folder);
    for (const file of await fs.readdir(root, { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(file)) continue;
      const source = await fs.readFile(path.join(root, file), 'utf8');
      for (const [word] of source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g)) words.add(word);
    }
  }
  return words;
}

/** Gives the exported web app an Ionicons font with only the icons that the source names. */
async function withIconSubset(config) {
  const words = await quotedWords(config.projectRoot);
  const used = Object.entries(require(fullGlyphs)).filter(([name]) => words.has(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

  const folder = path.join(config.projectRoot, 'generated');
  const subsets = {
    [fullFont]: path.join(folder, 'icons.ttf'),
    [fullGlyphs]: path.join(folder, 'icons.json'),
  };
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(subsets[fullFont], await subsetFont(await fs.readFile(fullFont), characters));
  await fs.writeFile(subsets[fullGlyphs], JSON.stringify(Object.fromEntries(used)));

  config.resolver.resolveRequest = (context, moduleName, platform) => {
    const resolved = context.resolveRequest(context, moduleName, platform);
    const subset = subsets[resolved.filePath ?? resolved.filePaths?.[0]];
    return subset && platform === 'web' && !context.dev
      ? context.resolveRequest(context, subset, platform)
      : resolved;
  };
  return config;
}

module.exports = { withIconSubset };
