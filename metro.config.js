const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet's default build imports node:zlib. Its `browser` export, which the preview resolves by
// default, is plain JavaScript.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    moduleName,
    platform,
  );

module.exports = config;
