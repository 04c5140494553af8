const BUILT = ['<rootDir>/.local', '<rootDir>/(dev/)?functions/lib'];
const compiling = packages => [`node_modules/(?!(${packages.join('|')}))`];

module.exports = {
  // With an empty transform cache, the first render also compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      modulePathIgnorePatterns: BUILT,
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,rules,functions}/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: compiling(['jose', 'uuid']),
    },
    {
      displayName: 'app',
      modulePathIgnorePatterns: BUILT,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: './test/support/app/environment.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        './test/support/app/setup.ts',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: compiling([
        '@?react-native',
        '@react-navigation',
        '@ui-kitten',
        '@shopify',
        '@miblanchard',
        'lucide',
        '@?firebase',
        'uuid',
      ]),
    },
  ],
};
