const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This entry point has its own package.json without "exports", so Metro selects its CommonJS build,
// which adds second, CommonJS copies of valibot and react-hook-form to the bundle.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const mainFields = moduleName === '@hookform/resolvers/valibot' ? ['module'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

module.exports = config;
