import { z } from 'zod';
import { runReactNativeCli } from './step';

const platformSchema = z.object({}).nullable();
const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({ ios: platformSchema, android: platformSchema }),
    }),
  ),
});

/** Our module package, and every other native dependency, links on both platforms. */
export function checkAutolinking(): string[] {
  const { dependencies } = configSchema.parse(
    JSON.parse(runReactNativeCli(['config'])),
  );
  if (!('heartwood-native' in dependencies)) {
    return ['heartwood-native is not autolinked'];
  }
  return Object.entries(dependencies).flatMap(([name, { platforms }]) =>
    Object.entries(platforms)
      .filter(([, config]) => config === null)
      .map(([platform]) => `${name} is not autolinked on ${platform}`),
  );
}
