import { round } from 'es-toolkit';
import { findPrints } from '@/lib/prints/find-prints';
import type { NodeDevice } from '../node/node-device';
import { TASK_OPTIONS } from './run-command';

const DECIMAL_COUNT = 5;

export async function inspectPrints(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const { quads } = await findPrints(device, path, TASK_OPTIONS.signal);
  return quads.map(quad =>
    quad.map(({ x, y }) => [round(x, DECIMAL_COUNT), round(y, DECIMAL_COUNT)]),
  );
}
