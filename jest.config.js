import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const ESM_ONLY_PACKAGES = ['@kesha-antonov', '@noble', '@lucide', 'make-plural', 'marked'];

/** Extends jest-expo's preset to compile ESM-only packages, `.mjs` files and `import()` to CommonJS. */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [
    babelJest,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/guide/src', '<rootDir>/test'],
    testMatch: ['**/*.phone.test.ts?(x)'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
