const compiling = packages => [`node_modules/(?!(${packages.join('|')}))`];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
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
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: compiling([
        '@?react-native',
        '@react-navigation',
        '@ui-kitten',
        '@shopify',
        'lucide',
        '@?firebase',
        'uuid',
      ]),
    },
  ],
};
