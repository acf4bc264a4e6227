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

// Files whose screens have code or native libraries that differ between the platforms run under both.
// The rest take one each, since CI has no time for every file twice.
const ONLY_ON = {
  ios: [
    'findings',
    'review',
    'streets',
    'late-milestones',
    'stale-drafts',
    'second-tap',
    'sign-in',
  ],
  android: ['outbox', 'jobs-and-assets', 'no-answer', 'inspections', 'work-orders-issuing'],
};

function project(platform) {
  const leftOut = ONLY_ON[platform === 'ios' ? 'android' : 'ios'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    testPathIgnorePatterns: leftOut.map((name) => `/${name}\\.test\\.tsx$`),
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
