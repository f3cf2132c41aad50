const { readdirSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro's cache ignores a changed EXPO_PUBLIC_* value unless it is part of this key.
config.cacheVersion = `arrivals:${process.env.EXPO_PUBLIC_ARRIVALS}`

// The website starts sooner when each module runs on first use. Phones keep Expo's default.
// Below the navigators, a module runs its imports at once, so that a whole screen can load ahead.
const wholeModules = readdirSync(join(__dirname, 'src'), { recursive: true })
  .filter((file) => !file.startsWith('navigation'))
  .map((file) => [join(__dirname, 'src', file), true])
const onFirstUse = { blockList: Object.fromEntries(wholeModules) }

config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' && onFirstUse },
})

module.exports = config
