import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'

/** The folders of src/ that each layer may import, besides its own. */
const LAYERS = {
  utils: [],
  constants: ['domain'],
  domain: ['utils'],
  data: ['domain', 'utils'],
  services: ['constants', 'data', 'domain', 'utils'],
  stores: ['services', 'data', 'domain', 'utils'],
  hooks: ['stores', 'services', 'constants', 'data', 'domain', 'utils'],
  components: ['hooks', 'constants', 'data', 'domain', 'utils'],
  screens: ['components', 'hooks', 'constants', 'data', 'domain', 'utils'],
  navigation: ['screens', 'components', 'hooks', 'constants', 'domain', 'utils'],
}

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed, ...(layer === 'screens' ? ['navigation/routes.ts'] : [])],
  message: `Imports point one way: ${layer} may use only ${[layer, ...allowed].join(', ')}.`,
}))

const heavyRoots = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/sora',
  '@expo-google-fonts/jetbrains-mono',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'The root adds hundreds of kilobytes to the bundle. Import a subpath.',
}))

const unstyledParts = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  allowTypeImports: true,
  message: 'Use the part in components/shared, which has the fonts and works on the web.',
}

const deviceLibraries = {
  group: [
    '@react-native-async-storage/*',
    ...[
      'clipboard',
      'constants',
      'crypto',
      'haptics',
      'intent-launcher',
      'localization',
      'location',
      'network',
      'notifications',
      'web-browser',
    ].map((name) => `expo-${name}`),
  ],
  message: 'Only its adapter in src/services talks to the device.',
}

const frameworks = {
  group: [
    'react',
    'react-*',
    'expo',
    'expo-*',
    'zustand',
    '@react-*/*',
    '@gorhom/*',
    '@shopify/*',
    '@tanstack/*',
  ],
  message: 'The domain is plain functions: no React, Expo or stores.',
}

const hookWork = [
  { name: 'zustand', message: 'State that outlives a component belongs in a store.' },
  {
    name: '@react-navigation/native',
    importNames: ['useNavigation'],
    message: 'Only screens navigate. Take a callback.',
  },
  {
    name: 'react-native',
    importNames: ['AppState', 'BackHandler', 'Linking', 'Platform', 'Share'],
    message: 'Reach the device through a hook, and put platform differences in a twin.',
  },
]

const restrictImports = (files, paths, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
})

export default defineConfig([
  globalIgnores(['dist', 'build', '.expo', 'test-results', 'playwright-report']),
  expo,
  {
    rules: {
      // The compiler already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,scripts,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['src', 'App.tsx'],
              from: ['test', 'e2e', 'dev', 'scripts'],
              message: 'The app ships without its tests and tools.',
            },
            { target: 'src', from: 'App.tsx', message: 'The root imports the rest.' },
            { target: 'App.tsx', from: ['src/stores', 'src/services'], message: 'Use a hook.' },
          ],
        },
      ],
    },
  },
  restrictImports(
    ['App.tsx', 'src/**/*.{ts,tsx}'],
    [...heavyRoots, unstyledParts],
    [deviceLibraries],
  ),
  restrictImports(
    ['src/{components,screens}/**/*.{ts,tsx}'],
    [...heavyRoots, ...hookWork, unstyledParts],
    [deviceLibraries],
  ),
  restrictImports(
    ['src/components/shared/**/*.{ts,tsx}'],
    [...heavyRoots, ...hookWork],
    [deviceLibraries],
  ),
  restrictImports(['src/services/**/*.ts'], heavyRoots, []),
  restrictImports(['src/{domain,data,utils}/**/*.{ts,tsx}'], heavyRoots, [frameworks]),
  {
    files: ['src/{domain,data,utils,components,screens}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time as an argument or from useNow.',
        },
        { selector: 'ImportExpression', message: 'The import rules cannot see a dynamic import.' },
      ],
    },
  },
])
