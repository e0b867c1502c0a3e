import { execFileSync } from 'node:child_process';
import { z } from 'zod';

const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));

/** The directory of each package whose native code a build of `projectRoot` links, by name. */
export function findLinkedPackages(projectRoot: string, platform: 'android' | 'ios') {
  function runAutolinking(command: string): unknown {
    const args = [require.resolve('expo/bin/autolinking'), command, '--json', '-p', platform];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: projectRoot, encoding: 'utf8' }));
  }

  const { dependencies } = reactNativeConfigSchema.parse(runAutolinking('react-native-config'));
  const expoModules = expoModulesSchema.parse(runAutolinking('search'));
  return new Map([
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path] as const),
  ]);
}
