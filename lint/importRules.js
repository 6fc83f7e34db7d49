// Imports point one way: screens → hooks and atoms → database and services → domain.

function forbidDirectories(...names) {
  return {
    regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message:
      'This import points against the dependency rule in docs/architecture.md.',
  };
}

const EVERYWHERE = [
  {regex: '(^|/)dev/', message: 'Only tests and benchmarks import dev/.'},
  {
    regex: 'services/native',
    message: 'Only index.js imports the native adapters.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import one icon from lucide-react-native/icons/NAME; the index adds 2 MB.',
  },
];

const NATIVE_LIBRARIES = {
  regex:
    '^(@react-native-(clipboard|community|documents)/|react-native-(bootsplash|config|fs|mmkv|quick-crypto|share|sqlite-storage|webview)$)',
  message: 'Only src/services/native imports this library. Use its service.',
};

const OTHER_SCREENS = {
  regex: '^@/screens/',
  message: 'Only src/navigation imports a screen.',
};

const REACT = {
  regex: '^(react|jotai|@tanstack)',
  message: 'This layer has no React.',
};

const UI_DIRECTORIES = ['components', 'modals', 'screens'];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [...EVERYWHERE, ...patterns]},
      ],
    },
  };
}

module.exports = [
  restrictImports(['**'], [NATIVE_LIBRARIES]),
  restrictImports(
    ['src/{components,modals,screens}/**'],
    [NATIVE_LIBRARIES, OTHER_SCREENS],
  ),
  restrictImports(
    ['src/{atoms,hooks}/**'],
    [NATIVE_LIBRARIES, forbidDirectories(...UI_DIRECTORIES)],
  ),
  restrictImports(
    ['src/{database,services}/**'],
    [NATIVE_LIBRARIES, forbidDirectories(...UI_DIRECTORIES, 'atoms', 'hooks')],
  ),
  restrictImports(
    ['src/services/native/**'],
    [forbidDirectories(...UI_DIRECTORIES, 'atoms', 'hooks')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      NATIVE_LIBRARIES,
      REACT,
      forbidDirectories(
        ...UI_DIRECTORIES,
        'atoms',
        'hooks',
        'database',
        'services',
      ),
    ],
  ),
];
