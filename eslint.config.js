const reactNative = require('@react-native/eslint-config/flat');

const folders = (...names) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`,
  message:
    'Imports run one way: screens → hooks → services → domain, and functions → domain.',
});
const standIns = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Stand-ins are handed in by an entry point in dev/.',
};
const firebase = {
  regex: '^@?firebase',
  message: 'Only services/ speaks to Firebase.',
};
const nativeOnly = {
  regex:
    '(^|/)device/|^(react-native-(nitro|permissions|blob-util|bootsplash)|@react-native-(async-storage|clipboard|community|google-signin)|@invertase|@sayem314)',
  message: 'Native modules stay in services/device/, behind services/platform.',
};
const ui = ['src', 'components', 'navigation'];

const layer = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }],
  },
});

module.exports = [
  { ignores: ['android', 'ios', '**/lib', '.local'] },
  ...reactNative,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  layer(['index.js']),
  layer(
    ['App.tsx', '{src,navigation}/**'],
    folders('functions'),
    firebase,
    nativeOnly,
  ),
  layer(
    ['{components,styles,i18n}/**'],
    folders('src', 'functions'),
    firebase,
    nativeOnly,
  ),
  layer(['hooks/**'], folders(...ui, 'functions'), firebase, nativeOnly),
  layer(['services/**'], folders(...ui, 'hooks', 'functions'), nativeOnly),
  layer(['services/device/**'], folders(...ui, 'hooks', 'functions')),
  layer(['functions/src/**'], folders(...ui, 'hooks', 'services')),
  layer(['domain/**'], {
    regex: '^(?!\\./|zod$)',
    message: 'domain/ is plain TypeScript and zod.',
  }),
];
