/** A browser never runs the copy of each worklet that is made for a phone's UI thread. */
const WEB_WORKLETS = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
]

module.exports = (api) => ({
  presets: [
    [
      'babel-preset-expo',
      {
        // The compiler silently skips a component that it cannot read, so the tests fail on one.
        'react-compiler': api.env('test') ? { panicThreshold: 'all_errors' } : {},
        web: { worklets: false, reanimated: false },
      },
    ],
  ],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [WEB_WORKLETS] : [],
})
