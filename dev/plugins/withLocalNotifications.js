const fs = require('node:fs/promises');
const path = require('node:path');
const { withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const HEADER_IMPORT = '#import "RNNotifications.h"';
const MONITOR_CALL = 'RNNotifications.startMonitorNotifications()';
const LAUNCH_RETURN = 'return super.application(application, didFinishLaunchingWithOptions:';

/** The library's pod is not a module, so Swift sees it only through the bridging header. */
function withHeaderImport(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot, projectName } = modConfig.modRequest;
      const headerPath = path.join(
        platformProjectRoot,
        projectName,
        `${projectName}-Bridging-Header.h`
      );
      const header = await fs.readFile(headerPath, 'utf8');
      if (!header.includes(HEADER_IMPORT)) await fs.appendFile(headerPath, `\n${HEADER_IMPORT}\n`);
      return modConfig;
    },
  ]);
}

function withMonitorCall(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(MONITOR_CALL)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN))
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN}".`);

    modConfig.modResults.contents = contents.replace(LAUNCH_RETURN, `${MONITOR_CALL}\n    $&`);
    return modConfig;
  });
}

/** Makes iOS pass foreground notifications and taps to react-native-notifications. */
module.exports = (config) => withMonitorCall(withHeaderImport(config));
