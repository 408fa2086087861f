const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

// A directory may import only from the directories after it. See docs/architecture.md.
const IMPORT_ORDER = [
  'navigation',
  'screens',
  'state',
  'storage',
  'platform',
  'home',
  'report',
  'backup',
  'share',
  'billing',
  'plan',
  'colleges',
  'classes',
  'gpa',
  'terms',
  'gradebook',
  'rules',
  'ui',
  'theme',
  'format',
  'model',
]

const importZones = IMPORT_ORDER.map((directory, index) => ({
  target: `./src/${directory}`,
  from: ['./App.tsx', ...IMPORT_ORDER.slice(0, index).map((name) => `./src/${name}`)],
  message: `src/${directory} may import only from the directories after it in IMPORT_ORDER.`,
}))

const RELEASE_FILES = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts']
const TEST_FILES = ['**/*.test.{ts,tsx}']

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'coverage', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process', 'Buffer', 'fetch'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            {
              target: ['./App.tsx', './index.ts', './src', './modules'],
              from: ['./dev', './test'],
              message: 'Release code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: RELEASE_FILES,
    ignores: [...TEST_FILES, 'src/theme/**', 'src/ui/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use Text and ConfirmSheet from src/ui.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color token from src/theme.',
        },
      ],
    },
  },
])
