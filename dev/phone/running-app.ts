import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { name as appName } from '../../app.json';
import type { Bridge } from './bridge';
import type { FakePhone } from './fake-phone';
import { FakeFabric, ROOT_TAG } from './host/fabric';
import { createHermesGlobal } from './host/hermes-global';
import { createHostGlobals } from './host/host-globals';
import { recordEvaluatedModules } from './host/module-counter';
import {
  getLabel,
  isHidden,
  listNodes,
  type ShadowNode,
} from './host/shadow-tree';
import { Timers } from './host/timers';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

const RUN_APPLICATION = new vm.Script(
  `RN$AppRegistry.runApplication('${appName}', { rootTag: ${ROOT_TAG}, initialProps: {}, fabric: true })`,
);

type Label = string | RegExp;

export function loadBundle(bundlePath: string): vm.Script {
  return new vm.Script(readFileSync(bundlePath, 'utf8'), {
    filename: bundlePath,
  });
}

/** One process of the app on a fake phone. Its methods act as a user does, by labels. */
export class RunningApp {
  readonly evaluatedModuleIds: number[];

  private readonly bridge: Bridge;
  private readonly fabric: FakeFabric;
  private readonly timers: Timers;

  /** Launches `bundle`, which ends any earlier process on `phone`. */
  constructor(
    readonly phone: FakePhone,
    bundle: vm.Script,
  ) {
    const runtimeGlobal = createHermesGlobal();
    this.bridge = phone.connectRuntime(runtimeGlobal);
    this.fabric = new FakeFabric(this.bridge);
    this.timers = new Timers(this.bridge);
    this.evaluatedModuleIds = recordEvaluatedModules(runtimeGlobal);
    Object.assign(
      runtimeGlobal,
      createHostGlobals(phone, this.fabric, this.timers),
    );
    this.bridge.scheduleTask(() => {
      bundle.runInContext(runtimeGlobal);
      RUN_APPLICATION.runInContext(runtimeGlobal);
    });
  }

  get viewMountCount(): number {
    return this.fabric.mountCount;
  }

  terminate(): void {
    this.bridge.close();
  }

  setAppState(appState: 'active' | 'inactive' | 'background'): void {
    this.bridge.emitDeviceEvent('appStateDidChange', { app_state: appState });
    this.timers.setPaused(
      this.phone.platform === 'android' && appState === 'background',
    );
  }

  listNodes({ includesHidden = false } = {}): ShadowNode[] {
    return listNodes(
      this.fabric.root,
      node => !includesHidden && isHidden(node),
    );
  }

  /** Resolves with the topmost view that has `label` and satisfies `isMatch`. */
  waitForLabel(
    label: Label,
    isMatch: (node: ShadowNode) => boolean = () => true,
  ): Promise<ShadowNode> {
    return this.waitUntil(`a view labelled ${String(label)}`, () =>
      this.listNodes().findLast(node => hasLabel(node, label) && isMatch(node)),
    );
  }

  waitForTestId(testId: string): Promise<ShadowNode> {
    return this.waitUntil(`a view with testID ${testId}`, () =>
      this.listNodes().find(node => node.props.testID === testId),
    );
  }

  /** Resolves when the launch screen has given way to the timeline's cards. */
  async waitForTimeline(): Promise<void> {
    await this.waitForTestId('moment-card');
    await this.waitUntil(
      'the launch screen to hide',
      () => !this.phone.bootSplash.isVisible,
    );
  }

  async press(label: Label): Promise<void> {
    const node = await this.waitForLabel(label, isEnabledControl);
    const touch = {
      identifier: 0,
      target: node.family.tag,
      timestamp: performance.now(),
      ...{ pageX: 1, pageY: 1, locationX: 1, locationY: 1 },
    };
    for (const [type, touches] of [
      ['topTouchStart', [touch]],
      ['topTouchEnd', []],
    ] as const) {
      const payload = { ...touch, touches, changedTouches: [touch] };
      this.fabric.dispatchEvent(node, type, payload, 'discrete');
    }
  }

  async typeText(label: Label, text: string): Promise<void> {
    const node = await this.waitForLabel(label, ({ family }) =>
      family.viewName.includes('TextInput'),
    );
    const eventCount = Number(node.props.mostRecentEventCount ?? 0) + 1;
    const payload = { text, eventCount };
    this.fabric.dispatchEvent(node, 'topChange', payload, 'discrete');
    await this.waitForLabel(label, ({ props }) => props.text === text);
  }

  /** Resolves with the first truthy result of `getResult`. Rejects once the phone has a problem. */
  async waitUntil<Result>(
    description: string,
    getResult: () => Result | false | undefined,
  ): Promise<Result> {
    const deadline = performance.now() + TIMEOUT_MS;
    for (;;) {
      if (this.phone.problems.length > 0) {
        throw new Error(`stopped while waiting for ${description}`, {
          cause: this.phone.problems,
        });
      }
      const result = getResult();
      if (result) return result;
      if (performance.now() > deadline) {
        const labels = new Set(this.listNodes().map(getLabel).filter(Boolean));
        throw new Error(
          `timed out waiting for ${description}; the screen has: ${[...labels].join(' | ')}`,
        );
      }
      await this.waitForCommit();
    }
  }

  private waitForCommit(): Promise<void> {
    return new Promise(resolve => {
      const finish = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const timer = setTimeout(finish, POLL_INTERVAL_MS);
      const unsubscribe = this.fabric.subscribeToCommits(finish);
    });
  }
}

function hasLabel(node: ShadowNode, expected: Label): boolean {
  const label = getLabel(node);
  if (label === null) return false;
  return typeof expected === 'string'
    ? label === expected
    : expected.test(label);
}

function isEnabledControl({ props }: ShadowNode): boolean {
  const state = props.accessibilityState;
  const isDisabled =
    typeof state === 'object' &&
    state !== null &&
    'disabled' in state &&
    state.disabled === true;
  return props.onStartShouldSetResponder === true && !isDisabled;
}
