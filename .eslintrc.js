const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mlkit-ocr',
  'react-native-mmkv',
  'react-native-nitro-image',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-vision-camera',
  'react-native-webview',
].map(name => ({ name, message: 'Import it in a native-* module of src/services/.' }));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
};

const FILE_WRITING_METHODS = ['capturePhotoToFile', 'saveToFileAsync', 'saveToTemporaryFileAsync'];

const UI_LAYERS = ['./src/screens', './src/components', './src/navigation'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['server/', 'build/', 'coverage/', 'src/types/schema.ts'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test', './e2e'] },
          { target: './src/domain', from: './src', except: ['./domain', './types'] },
          { target: './src/services', from: ['./src/redux', './src/hooks', ...UI_LAYERS] },
          { target: './src/redux', from: ['./src/hooks', ...UI_LAYERS] },
          { target: ['./src/hooks', './src/components'], from: './src/screens' },
        ],
      },
    ],
    'no-restricted-properties': [
      'error',
      ...FILE_WRITING_METHODS.map(property => ({
        property,
        message: 'A document photo must stay in memory.',
      })),
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      rules: { 'no-console': 'error', 'react-native/no-color-literals': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['src/services/**/native-*', 'src/services/**/Native*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [...NATIVE_ONLY_PACKAGES, ICON_BARREL] },
        ],
      },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'axios'] }] },
    },
  ],
};
