const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEVELOPMENT_IMPORTS = {
  regex: '^node:|^[./]+/(dev|test|e2e|bench)/',
  message: 'Release code must not import Node modules or development code.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'This layer must not depend on React or Expo.',
};

/** Limits the `@/` imports of `directory` to `allowedLayers`. */
function restrictImports(directory, allowedLayers, ...extraPatterns) {
  const layerPattern = {
    regex: `^@/(?!(${allowedLayers.join('|')})/)`,
    message: `${directory} may import only: ${allowedLayers.join(', ')}.`,
  };
  return {
    files: [`${directory}/**`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, layerPattern, ...extraPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['index.tsx', '{app,src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Inject browser implementations from dev/index.tsx.' },
      ],
    },
  },
  restrictImports('src/core', ['core', 'i18n'], PLATFORM_IMPORTS),
  restrictImports('src/i18n', ['core', 'i18n'], PLATFORM_IMPORTS),
  restrictImports('src/db', ['core', 'db'], PLATFORM_IMPORTS),
  restrictImports('src/repositories', ['core', 'db', 'repositories'], PLATFORM_IMPORTS),
  restrictImports('src/state', ['core', 'state'], PLATFORM_IMPORTS),
  restrictImports('src/providers', ['core', 'state', 'providers']),
  restrictImports('src/hooks', ['core', 'i18n', 'state', 'providers', 'hooks']),
  restrictImports('src/ui', ['core', 'i18n', 'state', 'providers', 'hooks', 'ui']),
  restrictImports('src/services', ['core', 'i18n', 'db', 'providers', 'ui', 'services']),
  restrictImports('app', ['core', 'i18n', 'providers', 'hooks', 'ui']),
]);
