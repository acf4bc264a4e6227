const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// three's CommonJS build calls process.emitWarning, which phones do not have.
const threeModule = path.join(path.dirname(require.resolve('three')), 'three.module.js');
// zod brings its messages in fifty languages, and the app shows only its own.
const zodEnglish = path.join(path.dirname(require.resolve('zod')), 'v4/locales/en.js');
config.resolver.resolveRequest = (context, name, platform) => {
  if (name === 'three') return { type: 'sourceFile', filePath: threeModule };
  if (/[\\/]zod[\\/]/.test(context.originModulePath) && name.startsWith('../locales/index.'))
    return { type: 'sourceFile', filePath: zodEnglish };
  return context.resolveRequest(context, name, platform);
};

config.resolver.assetExts.push('woff2');

// A browser then runs each module when it is first used, and not every screen's before the first is shown.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, dependenciesOf) => {
  const { transform } = await getTransformOptions(entries, options, dependenciesOf);
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

module.exports = config;
