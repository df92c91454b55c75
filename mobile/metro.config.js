const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { withIconSubset } = require('./tools/iconSubset');
const { withWebParts } = require('./tools/webParts');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so that start-up pays only for the first screen.
const expoTransformOptions = config.transformer.getTransformOptions;
config.transformer.getTransformOptions = async (...args) => {
  const options = await expoTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = withIconSubset(config).then((subsetConfig) =>
  withNativeWind(withWebParts(subsetConfig), {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
);
