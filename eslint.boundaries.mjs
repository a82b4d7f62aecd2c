const SERVER_IO_PACKAGES = [
  '@socket.io/*',
  '@valhallajs/*',
  'express',
  'node-pg-migrate',
  'nodemailer',
  'osm-pbf-parser-node',
  'pg',
  'prom-client',
  'rate-limiter-flexible',
  'sharp',
  'socket.io',
  'socket.io-client',
];

const CLIENT_IO_PACKAGES = [
  '@react-native-async-storage/*',
  'axios',
  'expo-audio',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-maps',
  'socket.io-client',
];

const PURE_PACKAGES = [
  '@date-fns/',
  '@sameway/contracts',
  '@turf/',
  'dataloader',
  'date-fns',
  'flatbush',
  'geojson',
  'geokdbush',
  'jose',
  'kdbush',
  'libphonenumber-js',
  'lru-cache',
  'node:crypto',
  'node:timers/promises',
  'p-queue',
  'zod',
];

const devImports = {
  regex: '^@sameway/(dev-|e2e|bench)|^(\\.\\./)+(dev|e2e|bench)/',
  message: 'Only tests, e2e/ and bench/ import dev/. A dev entry hands its stand-ins in.',
};
const adapterImports = {
  regex: '/(adapters|composition|cli)/',
  message: 'Dependencies point inward: depend on a port, and let the composition root supply the adapter.',
};
const impureImports = {
  regex: `^(?!\\.|${PURE_PACKAGES.join('|')})`,
  message: 'Rules import only other rules, ports, contracts and the pure packages in PURE_PACKAGES.',
};
const iconBarrelImports = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>: the package root adds about 2,200 modules to the bundle.',
};
const createIoImports = (packages) => ({
  regex: `^(${packages.join('|').replaceAll('*', '.*')})(/|$)`,
  allowTypeImports: true,
  message: 'Only adapters import a package that reaches a network, database or device.',
});
const serverIoImports = createIoImports(SERVER_IO_PACKAGES);
const clientIoImports = createIoImports(CLIENT_IO_PACKAGES);

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

// A later entry replaces the patterns of an earlier one for the files that both match.
export const boundaryConfigs = [
  restrictImports(
    ['contracts/src/**'],
    [{ regex: '^(@sameway/|node:)', message: 'contracts/ runs on the server and the phone alike.' }],
  ),
  restrictImports(['server/share-page/**'], [devImports]),
  restrictImports(['server/src/**'], [devImports, serverIoImports]),
  restrictImports(['server/src/adapters/**'], [devImports]),
  restrictImports(['server/src/{core,ports}/**'], [devImports, adapterImports, impureImports]),
  restrictImports(
    ['client/index.ts', 'client/{app,src}/**'],
    [devImports, clientIoImports, iconBarrelImports],
  ),
  restrictImports(['client/src/adapters/**'], [devImports, iconBarrelImports]),
  restrictImports(
    ['client/app/**', 'client/src/{components,features,format,ports,theme}/**'],
    [devImports, clientIoImports, iconBarrelImports, adapterImports],
  ),
  restrictImports(['client/src/features/*/core/**'], [devImports, adapterImports, impureImports]),
];
