const { createTransformer } = require('babel-jest');

const EXPO_PRESET = require.resolve('expo/internal/babel-preset');

/** The index of each of these imports far more than the app uses, so their modules load on first use. */
const LAZY_PACKAGES = /node_modules[\\/]react-native-(calendars|gesture-handler|reanimated|zoom-toolkit)[\\/]/;

module.exports.createTransformer = ({ platform }) =>
  createTransformer({
    // The project has none of these files, and Babel would search for them again for each module.
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    caller: { name: 'metro', bundler: 'metro', platform },
    overrides: [
      { exclude: LAZY_PACKAGES, presets: [EXPO_PRESET] },
      { include: LAZY_PACKAGES, presets: [[EXPO_PRESET, { lazyImports: () => true }]] },
    ],
  });
