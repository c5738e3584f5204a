// A folder imports only from the floors below it. Floors are listed top first.
const BACKEND = [
  ['cli'],
  ['cascades'],
  ['places'],
  ['schedules', 'requests', 'search', 'live'],
  ['trips'],
  ['auth', 'inbox', 'trust', 'vehicles'],
  ['users', 'geo'],
  ['core'],
];
const FRONTEND = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['styles'],
  ['stores'],
  ['utils', 'locales'],
];

function floorRules(root, floors) {
  return floors.flatMap((floor, level) =>
    floor.flatMap((folder) => {
      const barred = floors
        .slice(0, level + 1)
        .flat()
        .filter((other) => other !== folder);
      if (barred.length === 0) return [];
      return {
        name: `${root}-${folder}-imports-downward`,
        severity: 'error',
        from: { path: `^${root}/src/${folder}/` },
        to: { path: `^${root}/src/(${barred.join('|')})/` },
      };
    }),
  );
}

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'common-is-pure',
      severity: 'error',
      from: { path: '^common/' },
      to: { pathNot: ['^common/', '@date-fns/tz'] },
    },
    ...floorRules('backend', BACKEND),
    ...floorRules('frontend', FRONTEND),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.spec\\.ts$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['source', 'import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js'],
    },
  },
};
