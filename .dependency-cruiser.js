const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'stand-ins-never-ship',
      'Nothing that reaches a phone may import the pretend phone, the tests or the tools.',
      { path: '^(index\\.ts|src|phone|modules|plugins)' },
      { path: '^(dev|test|bench|scripts|build)/' },
    ),
    forbid(
      'ports-are-handed-in',
      'An entry point hands the ports to the app.',
      { path: '^src/' },
      {
        path: '^(phone|modules|plugins)/|^node_modules/(expo-(iap|notifications|sharing|file-system|localization)|react-native-device-info)/',
      },
    ),
    forbid(
      'features-below-app',
      'The app assembles features.',
      { path: '^src/features/' },
      { path: '^src/app/' },
    ),
    forbid(
      'features-stand-alone',
      'What two features share belongs in ui, data or rules.',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'ui-knows-no-data',
      'The design system shows what it is given.',
      { path: '^src/ui/' },
      { path: '^src/(app|features|data)/' },
    ),
    forbid(
      'data-knows-no-screens',
      'The data layer also runs with no screen.',
      { path: '^src/data/' },
      { path: '^src/(app|features|ui)/' },
    ),
    forbid(
      'rules-are-pure',
      'Rules use neither React nor the database.',
      { path: '^src/rules/' },
      { path: '^src/(app|features|ui|data)/|^node_modules/(react|react-native|@nozbe)/' },
    ),
    forbid(
      'ports-are-the-floor',
      'Ports are interfaces only.',
      { path: '^src/ports/' },
      { path: '^src/', pathNot: '^src/ports/' },
    ),
    forbid(
      'no-cycles',
      'Imports point one way.',
      { pathNot: '^node_modules/' },
      { circular: true },
    ),
  ],
  options: {
    doNotFollow: { path: '^(node_modules|build)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
