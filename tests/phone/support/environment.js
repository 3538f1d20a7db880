const { buildSync } = require('esbuild');
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

const loaded = new Map();

function loadSource(path) {
  const { outputFiles } = buildSync({
    entryPoints: [path],
    bundle: true,
    write: false,
    packages: 'external',
    platform: 'node',
    supported: { 'dynamic-import': false },
  });
  const module = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(module, require);
  return module.exports;
}

function outside(path) {
  if (!loaded.has(path)) loaded.set(path, path.startsWith('.') ? loadSource(path) : require(path));
  return loaded.get(path);
}

/**
 * React Native's test environment with a door to plain Node. The server, sharp and Chromium stand for things
 * outside the phone, and would not run among React Native's globals and module conditions.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = outside;
  }
};
