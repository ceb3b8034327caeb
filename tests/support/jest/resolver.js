const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

function getConditions(request, defaultConditions) {
  // Only the phone build of Auth has AsyncStorage persistence.
  if (request === '@firebase/auth') return ['react-native'];
  // The phone build of Firestore holds Jest open for up to 45 s.
  if (/^@?firebase\//.test(request)) return ['node', 'require'];
  return defaultConditions;
}

module.exports = function resolveModule(request, options) {
  return resolveReactNative(request, { ...options, conditions: getConditions(request, options.conditions) });
};
