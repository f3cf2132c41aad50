/** A browser never runs the copy of each worklet that is made for a phone's UI thread. */
const WEB_WORKLETS = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
]

module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [WEB_WORKLETS] : [],
})
