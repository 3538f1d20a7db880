const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Flow, generated native components and hoisted mocks. */
const NEEDS_BABEL = /@flow|codegenNative|jest\.mock/;

/** Babel for the app, as Metro runs it. Libraries that need none of its plugins go through esbuild, for speed. */
exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    caller: { name: 'metro', bundler: 'metro', platform },
    // Metro sees to both for Hermes, whose Babel profile React Native's own mocks cannot run under.
    plugins: ['dynamic-import-node', '@babel/plugin-transform-class-static-block'],
  });
  const compile = (source, sourcefile, options) =>
    !/node_modules.(?!@react-native|react-native[\\/])/.test(sourcefile) || NEEDS_BABEL.test(source)
      ? babel.process(source, sourcefile, options)
      : transformSync(source, {
          sourcefile,
          loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
          format: 'cjs',
          jsx: 'automatic',
          target: 'node20',
          define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
          supported: { 'dynamic-import': false },
          logLevel: 'error',
        });
  return { getCacheKey: babel.getCacheKey, process: compile };
};
