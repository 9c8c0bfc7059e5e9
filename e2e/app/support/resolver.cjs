const resolveWorklets = require('react-native-worklets/jest/resolver');

// Resolves packages as Metro does: by their `react-native` field, and with
// React Native's own inner files open to its Jest mocks.
function asMetroReadsIt(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: asMetroReadsIt });
