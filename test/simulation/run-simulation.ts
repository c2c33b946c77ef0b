import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { deleteDiscardedFiles } from '@/lib/photos/discarded-files';
import { createStory } from '@/lib/stories/create-story';
import { beginCompaction } from '@/lib/sync/compaction';
import { LISTING_LAG_MS } from '@/lib/sync/sync-session';
import { mergeRecords } from '@/domain/sync/merge-records';
import { isSameState } from '@/domain/sync/sync-record';
import { readAllRecords, readCloudRecords } from '../support/sync';
import { damageAllFiles, damageFile, damageRow, hasDamagedRow } from './damage';
import { History } from './history';
import type { Random } from './random';
import { SimulatedDevice } from './simulated-device';
import { UnreliableCloud } from './unreliable-cloud';
import { USER_ACTIONS } from './user-actions';

const STEP_COUNT = 900;
const MAX_RECOVERY_ROUND_COUNT = 8;
const DAY_MS = 24 * 60 * 60 * 1000;

type Event = (device: SimulatedDevice) => unknown;

/** Runs three devices through random events, then lets them sync undisturbed. */
export async function runSimulation(random: Random) {
  const simulation = new Simulation(random);
  await simulation.start();
  for (let step = 0; step < STEP_COUNT; step++) await simulation.runStep();
  const hasSettled = await simulation.recover();

  const { cloud, devices } = simulation;
  const newDevice = await SimulatedDevice.create(cloud, simulation.history);
  await newDevice.startPass();
  for (const device of devices) await deleteDiscardedFiles(device);
  return {
    ...simulation,
    newDevice,
    hasSettled,
    hasDamagedRow: await hasDamagedRow(devices[0]),
  };
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;

class Simulation {
  readonly cloud: UnreliableCloud;
  readonly history = new History();
  readonly devices: SimulatedDevice[] = [];
  /** Records whose latest state left the cloud when a device deleted a batch. */
  readonly regressedIds: string[] = [];
  private readonly events: Event[];
  private wasEmptied = false;

  constructor(private readonly random: Random) {
    this.cloud = new UnreliableCloud(random);
    const { cloud } = this;
    const weightedEvents: [Event, number][] = [
      [() => random.takeItem(cloud.pendingCalls)?.(), 620],
      [() => random.takeItem(cloud.delayedEffects)?.(), 40],
      [device => void device.startPass(), 160],
      [device => this.runUserAction(device), 110],
      [device => (device.isOnline = random.isChosen(75)), 20],
      [device => (device.writesUntilCrash = random.getInteger(4)), 10],
      [device => this.setWrongClock(device), 8],
      [device => this.forceCompaction(device), 20],
      [() => (cloud.time += LISTING_LAG_MS), 8],
      [() => (cloud.time += 16 * DAY_MS), 3],
      [() => this.emptyCloud(), 1],
      [() => damageRow(this.devices, random), 4],
      [() => damageFile(this.devices, random), 4],
    ];
    this.events = expandWeights(weightedEvents);
  }

  async start() {
    while (this.devices.length < 3) {
      this.devices.push(await SimulatedDevice.create(this.cloud, this.history));
    }
    await createStory(this.devices[0], 'My story');
    this.watchBatchDeletions();
  }

  async runStep() {
    this.cloud.time += this.random.getInteger(5000);
    const device = this.random.pickItem(this.devices);
    await this.random.pickItem(this.events)(device);
    // Every pass now runs until its next cloud call.
    await setImmediate();
  }

  /** Returns whether a whole round of passes came to change nothing in the cloud. */
  async recover() {
    const { cloud, devices } = this;
    cloud.isReliable = true;
    for (const device of devices) {
      device.isOnline = true;
      device.writesUntilCrash = Infinity;
    }
    for (const call of cloud.pendingCalls.splice(0)) await call();
    await Promise.all(devices.map(device => device.runningPass));
    for (const effect of cloud.delayedEffects.splice(0)) await effect();
    // Few photos outlive a run, so random damage seldom reaches the checks.
    if (this.random.isChosen(50)) damageAllFiles(devices, cloud.store);

    for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round++) {
      const { mutationCount } = cloud;
      cloud.time += LISTING_LAG_MS;
      for (const device of devices)
        await device.startPass({ shouldVerify: round === 1 });
      if (round > 1 && cloud.mutationCount === mutationCount) return true;
    }
    return false;
  }

  private async runUserAction(device: SimulatedDevice) {
    const before = await readAllRecords(device);
    const action = this.random.pickItem(expandWeights(USER_ACTIONS));
    await action(device, this.random);
    this.history.recordAction(device, before, await readAllRecords(device));
  }

  private setWrongClock(device: SimulatedDevice) {
    device.clockOffsetMs = (this.random.getInteger(21) - 10) * DAY_MS;
  }

  private async forceCompaction(device: SimulatedDevice) {
    if (!device.runningPass) await device.database.write(beginCompaction);
  }

  private emptyCloud() {
    this.wasEmptied = true;
    this.cloud.store.objects.clear();
  }

  /** Compaction must never leave the cloud with less than it had, even briefly. */
  private watchBatchDeletions() {
    const { store } = this.cloud;
    const deleteObject = store.deleteObject.bind(store);
    store.deleteObject = async key => {
      const deletedRecords = await readCloudRecords(store, [key]);
      await deleteObject(key);
      if (this.wasEmptied || deletedRecords.length === 0) return;
      const remainingRecords = await readCloudRecords(store);
      for (const record of deletedRecords) {
        const states = remainingRecords.filter(({ id }) => id === record.id);
        const merged = states.length > 0 ? states.reduce(mergeRecords) : null;
        const isKept =
          merged && isSameState(mergeRecords(merged, record), merged);
        if (!isKept && record.content && !this.history.wasPurged(record)) {
          this.regressedIds.push(record.id);
        }
      }
    };
  }
}

function expandWeights<Item>(weightedItems: [Item, number][]) {
  return weightedItems.flatMap(([item, weight]) =>
    range(weight).map(() => item),
  );
}
