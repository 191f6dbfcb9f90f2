/** A layer can import only the layers after it. */
const LAYERS = [
  'app',
  'root',
  'features',
  'controls',
  'components',
  'queries',
  'session',
  'services',
  'engine',
  'model',
];

function createRule(name, comment, from, to) {
  return { name, comment, severity: 'error', from, to };
}

const layerRules = LAYERS.slice(1).map((layer, index) =>
  createRule(
    `${layer}-imports-only-lower-layers`,
    'Imports run one way, so that a layer can be read and tested without those above it.',
    { path: `^src/${layer}/` },
    { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
  ),
);

module.exports = {
  forbidden: [
    ...layerRules,
    createRule(
      'features-are-independent',
      'A feature links to the route of another. Shared parts belong in components/.',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    createRule(
      'ui-has-no-domain',
      'ui/ knows nothing about trading. It uses only format/ and the device services.',
      { path: '^src/ui/' },
      { path: '^src/', pathNot: '^src/(ui|format|services)/' },
    ),
    createRule(
      'data-layers-have-no-ui',
      'Only components/ and the layers above it render.',
      { path: '^src/(queries|session|services|engine|model)/' },
      { path: '^src/ui/' },
    ),
    createRule(
      'format-is-independent',
      'Every layer can use format/, so it imports none of them.',
      { path: '^src/format/' },
      { path: '^src/', pathNot: '^src/format/' },
    ),
    createRule(
      'core-runs-on-node',
      'check-engine and the mock engine run these layers without React Native.',
      { path: '^src/(model|engine|format)/' },
      { path: 'node_modules/(react|expo|@react-native|@tanstack)' },
    ),
    createRule(
      'only-main-creates-adapters',
      'Device services are passed in, so that the preview and the tests can pass fakes.',
      { pathNot: '^src/(main\\.tsx$|services/expo/)|^test/services/' },
      { path: '^src/services/expo/' },
    ),
    createRule(
      'release-has-no-tooling',
      'The release must build with every development directory deleted.',
      { path: '^src/' },
      { path: '^(dev|test|scripts|bench)/' },
    ),
    createRule(
      'only-charts-import-echarts',
      'echarts and Skia are slow to evaluate, so one lazily loaded module imports them.',
      { path: '^src/', pathNot: '^src/ui/charts/' },
      { path: 'node_modules/(echarts|zrender|@wuba|@shopify/react-native-skia)/' },
    ),
    createRule(
      'no-icon-barrel',
      'The root of lucide-react-native adds 2 MB. Import lucide-react-native/icons/<name>.',
      {},
      {
        path: 'node_modules/lucide-react-native/',
        pathNot: '/icons/',
        dependencyTypesNot: ['type-only'],
      },
    ),
    createRule(
      'no-cycles',
      'In a cycle, the import order decides which values are defined.',
      {},
      { circular: true },
    ),
    createRule(
      'no-unresolved',
      'The other rules cannot check an import that does not resolve.',
      {},
      { couldNotResolve: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/preview/dist/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
