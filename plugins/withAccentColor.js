const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function addColorToTheme(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Colours Android's date dialog and text selection handles, which are otherwise teal. */
module.exports = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, addColorToTheme);
};
