const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: RESOURCE_NAME, value });
    return config;
  };
}

function addAccentToTheme(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  });
  return config;
}

/** Replaces AppCompat's teal in the date dialog, the text selection and its handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
};
