const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Lottie animations, which the native view loads from a resource.
config.resolver.assetExts.push('lot');

// This entry point has its own package.json without "exports", so Metro selects its CommonJS build,
// which adds second, CommonJS copies of valibot and react-hook-form to the bundle.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const mainFields = moduleName === '@hookform/resolvers/valibot' ? ['module'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

// Expo's default transform emits a getter for every export. Babel's CommonJS transform, which is
// React Native's default, emits assignments and so a smaller bundle.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
