import type { Bridge } from '../bridge';
import { getFrame, SAFE_AREA_INSETS, SCREEN } from './layout';
import type { Family, Props, ShadowNode } from './shadow-tree';

export const ROOT_TAG = 1;

/** The values of ReactEventPriority.h. */
const PRIORITIES = { default: 0, discrete: 1, continuous: 2, idle: 3 };

type EventHandler = (target: unknown, type: string, payload: unknown) => void;

/** Fabric's UIManagerBinding, over a plain tree of nodes. */
export class FakeFabric {
  readonly root = createNode(ROOT_TAG, 'RootView', { flex: 1 }, null);

  /** The number of times that a commit has added or changed a view. */
  mountCount = 0;

  private readonly families = new Map<number, Family>();
  private readonly commitListeners = new Set<() => void>();
  private eventHandler: EventHandler | null = null;
  private eventPriority = PRIORITIES.default;

  constructor(private readonly bridge: Bridge) {}

  readonly uiManager = {
    createNode: (
      tag: number,
      viewName: string,
      _rootTag: number,
      props: Props | null,
      instanceHandle: unknown,
    ): ShadowNode => createNode(tag, viewName, props ?? {}, instanceHandle),
    cloneNodeWithNewChildren: (node: ShadowNode): ShadowNode => ({
      ...node,
      children: [],
    }),
    cloneNodeWithNewProps: (node: ShadowNode, changes: Props): ShadowNode => ({
      ...node,
      props: { ...node.props, ...changes },
    }),
    cloneNodeWithNewChildrenAndProps: (
      node: ShadowNode,
      changes: Props,
    ): ShadowNode => ({
      ...node,
      props: { ...node.props, ...changes },
      children: [],
    }),
    createChildSet: (): ShadowNode[] => [],
    appendChild: (parent: ShadowNode, child: ShadowNode): void =>
      void parent.children.push(child),
    appendChildToSet: (childSet: ShadowNode[], child: ShadowNode): void =>
      void childSet.push(child),
    completeRoot: (_rootTag: number, childSet: ShadowNode[]): void =>
      this.commitTree(childSet),
    registerEventHandler: (handler: EventHandler): void => {
      this.eventHandler = handler;
    },
    findShadowNodeByTag_DEPRECATED: (tag: number): ShadowNode | null =>
      this.families.get(tag)?.mountedNode ?? null,
    dispatchCommand: (): void => undefined,
    setIsJSResponder: (): void => undefined,
    sendAccessibilityEvent: (): void => undefined,
    configureNextLayoutAnimation: (): void => undefined,
    unstable_DiscreteEventPriority: PRIORITIES.discrete,
    unstable_ContinuousEventPriority: PRIORITIES.continuous,
    unstable_DefaultEventPriority: PRIORITIES.default,
    unstable_IdleEventPriority: PRIORITIES.idle,
    unstable_getCurrentEventPriority: (): number => this.eventPriority,
  };

  /** Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  dispatchEvent(
    { family }: ShadowNode,
    type: string,
    payload: object,
    priority: keyof typeof PRIORITIES = 'default',
  ): void {
    this.bridge.scheduleTask(() => {
      this.eventPriority = PRIORITIES[priority];
      const event = { ...payload, target: family.tag };
      try {
        this.eventHandler?.(
          family.instanceHandle,
          type,
          this.bridge.copyToRuntime(type, event),
        );
      } finally {
        this.eventPriority = PRIORITIES.default;
      }
    });
  }

  private commitTree(childSet: ShadowNode[]): void {
    this.root.children = childSet;
    for (const child of childSet) this.mountNode(child, this.root.family);
    for (const listener of this.commitListeners) {
      this.bridge.scheduleTask(listener);
    }
  }

  /** React reuses the node of a subtree that has not changed. */
  private mountNode(node: ShadowNode, parent: Family): void {
    const { family } = node;
    const previousNode = family.mountedNode;
    if (previousNode === node) return;
    this.mountCount++;
    family.mountedNode = node;
    family.parent = parent;
    this.families.set(family.tag, family);
    for (const child of node.children) this.mountNode(child, family);

    if (node.props.onLayout && !previousNode?.props.onLayout) {
      this.dispatchEvent(node, 'topLayout', { layout: getFrame(node) });
    }
    if (!previousNode && family.viewName === 'RNCSafeAreaProvider') {
      const metrics = { insets: SAFE_AREA_INSETS, frame: SCREEN };
      this.dispatchEvent(node, 'topInsetsChange', metrics);
    }
  }
}

function createNode(
  tag: number,
  viewName: string,
  props: Props,
  instanceHandle: unknown,
): ShadowNode {
  return {
    family: { tag, viewName, instanceHandle, mountedNode: null, parent: null },
    props,
    children: [],
  };
}
