const { getDefaultConfig } = require('expo/metro-config');
const { subsetIcons } = require('./scripts/subset-icons.cjs');

async function configure() {
  const config = getDefaultConfig(__dirname);
  const webStandIns = process.env.NODE_ENV === 'production' ? await subsetIcons() : {};

  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    const filePath = platform === 'web' && webStandIns[found.filePath ?? found.filePaths?.[0]];
    return filePath ? { type: 'sourceFile', filePath } : found;
  };

  // On the web, imports are left to Babel, which can make them lazy.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: platform !== 'web', inlineRequires: false },
  });
  return config;
}

module.exports = configure();
