// Usage: tsx dev/phone/run-journey.ts ios|android BUNDLE_PATH
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { describeError } from './bridge';
import { FakePhone } from './fake-phone';
import { runJourney } from './journey';
import { PLATFORMS, type Platform } from './phone-context';
import { loadBundle } from './running-app';

async function listProblems(
  platform: Platform,
  bundlePath: string,
): Promise<string[]> {
  const bundle = loadBundle(bundlePath);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'heartwood-phone-'));
  const phone = new FakePhone(platform, rootDirectory);
  process.on('unhandledRejection', reason =>
    phone.problems.push(`unhandled rejection: ${describeError(reason)}`),
  );
  try {
    await runJourney(phone, bundle);
  } catch (error) {
    phone.problems.push(String(error));
  } finally {
    phone.getBridge().close();
    await rm(rootDirectory, { recursive: true });
  }
  return phone.problems;
}

const [platform, bundlePath] = z
  .tuple([z.enum(PLATFORMS), z.string()])
  .parse(process.argv.slice(2));

void listProblems(platform, bundlePath).then(problems => {
  for (const problem of new Set(problems)) {
    console.error(`${platform}: ${problem}`);
  }
  process.exitCode = problems.length > 0 ? 1 : 0;
});
