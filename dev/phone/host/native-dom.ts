import type { FakeFabric } from './fabric';
import { getFrame } from './layout';
import type { ShadowNode } from './shadow-tree';

type MeasureCallback = (...values: number[]) => void;

/** NativeDOM.cpp, which backs the methods of a view's ref. Its callbacks are synchronous. */
export function createNativeDomModule(fabric: FakeFabric): object {
  return {
    linkRootNode: (_rootTag: number, instanceHandle: unknown) => {
      fabric.root.family.instanceHandle = instanceHandle;
      return fabric.root;
    },
    isConnected: () => true,
    getParentNode: (node: ShadowNode) => node.family.parent?.instanceHandle,
    getBoundingClientRect: measureNode,
    measure: (node: ShadowNode, callback: MeasureCallback) =>
      callback(...measureNode(node), 0, 0),
    measureInWindow: (node: ShadowNode, callback: MeasureCallback) =>
      callback(...measureNode(node)),
    measureLayout: (
      node: ShadowNode,
      _relativeNode: ShadowNode,
      _onFailure: unknown,
      callback: MeasureCallback,
    ) => callback(...measureNode(node)),
    setNativeProps: () => undefined,
  };
}

function measureNode(node: ShadowNode): number[] {
  const { x, y, width, height } = getFrame(node.family.mountedNode ?? node);
  return [x, y, width, height];
}
