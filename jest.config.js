const ES_MODULES_ONLY = [
  ...['uuid', 'jose', 'openid-client', 'oauth4webapi', 'oidc-provider', '@tus', 'srvx'],
  ...['archiver-node', 'is-stream', 'zip-stream', 'compress-commons', 'crc32-stream'],
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/bench/peers', '<rootDir>/dist'],
};

const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|uuid/))',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      setupFiles: ['<rootDir>/test/support/sqliteRealm.js'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES_ONLY.join('|')})/)`],
    },
    phone('android'),
    phone('ios'),
  ],
};
