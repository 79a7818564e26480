const METRO_CONDITIONS = ['react-native', 'browser', 'require', 'default'];

/** Resolves Firebase to the build that Metro selects. Jest would add the `node` condition. */
module.exports = function resolveModule(request, options) {
  const isFirebase = /^(firebase|@firebase)\//.test(request);
  return options.defaultResolver(
    request,
    isFirebase ? { ...options, conditions: METRO_CONDITIONS } : options,
  );
};
