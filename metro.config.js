const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro's cache ignores a changed EXPO_PUBLIC_* value unless it is part of this key.
config.cacheVersion = `arrivals:${process.env.EXPO_PUBLIC_ARRIVALS}`

module.exports = config
