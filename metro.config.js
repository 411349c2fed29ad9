const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { resolveLean } = require('./scripts/metro/resolveLean');

const config = getDefaultConfig(__dirname);
const adapters = process.env.ORILLAS_APP_ADAPTERS;

// The one seam through which a build gets billing, notifications and a local back end.
config.resolver.resolveRequest = (context, name, platform) =>
  resolveLean(
    context,
    name === '@adapters/app' && adapters ? path.resolve(adapters) : name,
    platform,
  );

config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]tmp[\\/](stack-\d+|playwright)[\\/]/,
].flat();

// A module runs when it is first used, so start-up pays for no screen, chart or content but its own.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
