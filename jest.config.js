const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  // As in a release, the screens go through React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: os, supportsReactCompiler: true } },
    ],
  },
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/freshPhone.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The prebuilt file mixes worklet and plain callbacks, which the gesture library rejects.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@badrap/valita$': require.resolve('@badrap/valita'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
})

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 }
