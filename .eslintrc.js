const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  '@react-native-voice/voice',
  '@sayem314/react-native-keep-awake',
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-background-timer',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-fs',
  'react-native-iap',
  'react-native-mmkv',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-tts',
  'react-native-view-shot',
  'react-native-webview',
];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**', 'node:*', 'react-dom', 'react-native-web'],
  message: 'App source must not import development code.',
};

const DEVICE_IMPORTS = {
  group: [...DEVICE_LIBRARIES, '**/native/**'],
  message: 'Only src/native may import a device library; use the Services object.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'react-redux', '@reduxjs/*', 'nativewind'],
  message: 'src/lib is pure TypeScript.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

function restrictImports(files, patterns, upperLayers = []) {
  const layerPatterns = upperLayers.map(layer => ({
    group: [`../**/${layer}`, `../**/${layer}/**`],
    message: `Imports point one way; ${files} must not import src/${layer}.`,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...patterns, ...layerPatterns] }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'assets/', 'build/'],
  rules: {
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    restrictImports(['App.tsx', 'src/**'], [TOOLING_IMPORTS, DEVICE_IMPORTS]),
    restrictImports(['src/{hooks,components}/**'], [TOOLING_IMPORTS, DEVICE_IMPORTS], ['screens']),
    restrictImports(['src/store/**'], [TOOLING_IMPORTS, DEVICE_IMPORTS], UI_LAYERS),
    restrictImports(
      ['src/{db,api,services}/**'],
      [TOOLING_IMPORTS, DEVICE_IMPORTS],
      [...UI_LAYERS, 'store'],
    ),
    restrictImports(['src/native/**'], [TOOLING_IMPORTS], [...UI_LAYERS, 'store']),
    restrictImports(
      ['src/lib/**'],
      [TOOLING_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS],
      [...UI_LAYERS, 'store', 'services', 'db', 'api'],
    ),
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', 'localStorage'],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'App source has no browser branch; hand a stand-in in from dev/.',
          },
        ],
      },
    },
  ],
};
