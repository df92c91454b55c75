const parts = require.resolve('../lib/platform/reactNativeParts.web.ts');

// Babel turns an `import` from react-native into one import a part. A `require` takes every part.
const EVERY_PART = 'react-native-web/dist/index';
const REQUIRERS = /[\\/](flash-list|react-native-css-interop)[\\/]dist[\\/]/;
// Animated imports both lists, only to offer them as Animated.FlatList and Animated.SectionList.
const ANIMATED_LIST = /^\.\/components\/Animated(Flat|Section)List$/;

/** Keeps the parts of react-native-web that the app never draws out of the first script. */
function withWebParts(config) {
  const resolveOthers = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, moduleName, platform) => {
    if (moduleName === EVERY_PART && REQUIRERS.test(context.originModulePath)) {
      return { type: 'sourceFile', filePath: parts };
    }
    if (platform === 'web' && ANIMATED_LIST.test(moduleName)) return { type: 'empty' };
    return resolveOthers(context, moduleName, platform);
  };
  return config;
}

module.exports = { withWebParts };
