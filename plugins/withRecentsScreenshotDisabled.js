const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DISABLE_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/** Blanks the app's snapshot in the app switcher. `FLAG_SECURE` would also block screenshots. */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'recents-screenshot',
      src: modConfig.modResults.contents,
      newSrc: DISABLE_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
