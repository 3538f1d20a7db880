const alias = { '^@/(.*)$': '<rootDir>/$1' };

/** The phone app's screens and adapters, under one of jest-expo's platform presets. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/phone/support/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...alias,
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{domain,reports,services,server,locales}/**/*.test.ts'],
      transform: { '\\.ts$': '<rootDir>/tests/support/transform.js' },
      moduleNameMapper: alias,
    },
    phone('ios'),
    phone('android'),
  ],
};
