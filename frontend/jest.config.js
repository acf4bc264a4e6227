const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rnmapbox',
  '@gorhom',
  '@shopify',
  '@formatjs',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/map-stand-ins.ts',
      '<rootDir>/tests/support/native-stand-ins.tsx',
      '<rootDir>/tests/support/report-stand-ins.tsx',
      '<rootDir>/tests/support/photo-stand-ins.ts',
      '<rootDir>/tests/support/video-stand-ins.ts',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Generous, since the first test of a file also compiles the app.
  testTimeout: 600_000,
  maxWorkers: 2,
  // A worker grows with each file. At gigabytes it takes longer to exit than the half second that Jest allows.
  workerIdleMemoryLimit: '600MB',
};
