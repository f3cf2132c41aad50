const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro's cache ignores a changed EXPO_PUBLIC_* value unless it is part of this key.
config.cacheVersion = `arrivals:${process.env.EXPO_PUBLIC_ARRIVALS}`

// The website starts sooner when each module runs on first use. Phones keep Expo's default.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
})

module.exports = config
