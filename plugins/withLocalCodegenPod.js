const path = require('node:path');
const { CodeGenerator, withPodfile } = require('expo/config-plugins');

const POD_DIRECTORY = path.join(__dirname, 'codegenPod');

/**
 * jail-monkey 3.0.0 depends on `React-Codegen`, a name that React Native no longer provides.
 * Without a local pod of that name, CocoaPods would build an unrelated third party's into the app.
 */
module.exports = (config) =>
  withPodfile(config, (modConfig) => {
    const podPath = path.relative(modConfig.modRequest.platformProjectRoot, POD_DIRECTORY);
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'local-codegen-pod',
      src: modConfig.modResults.contents,
      newSrc: `  pod 'React-Codegen', :path => '${podPath}'`,
      anchor: /use_expo_modules!/,
      offset: 0,
      comment: '#',
    }).contents;
    return modConfig;
  });
