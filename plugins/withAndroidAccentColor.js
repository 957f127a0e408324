const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;
const RESOURCE_NAME = "colorAccent";

const createColorMod = (value) => (modConfig) => ({
  ...modConfig,
  modResults: Colors.assignColorValue(modConfig.modResults, { name: RESOURCE_NAME, value }),
});

const addThemeItem = (modConfig) => ({
  ...modConfig,
  modResults: Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  }),
});

// The date dialog and text selection handles use colorAccent, which app.json cannot set.
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeItem],
  ]);
};
