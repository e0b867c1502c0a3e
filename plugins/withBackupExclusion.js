const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** iOS backs up the Documents directory, where expo-sqlite keeps the ledger, unless told not to. */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
