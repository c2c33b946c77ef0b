export type Props = Record<string, unknown>;

/** What the successive clones of one view share. */
export interface Family {
  tag: number;
  viewName: string;
  /** React's fiber, which events are dispatched to. */
  instanceHandle: unknown;
  /** The clone and the parent in the last commit that included the view. */
  mountedNode: ShadowNode | null;
  parent: Family | null;
}

export interface ShadowNode {
  family: Family;
  props: Props;
  children: ShadowNode[];
}

/** Returns `node` and its descendants, without the subtrees that `isSkipped` selects. */
export function listNodes(
  node: ShadowNode,
  isSkipped: (node: ShadowNode) => boolean,
): ShadowNode[] {
  const nodes: ShadowNode[] = [];
  const visitNode = (current: ShadowNode): void => {
    if (isSkipped(current)) return;
    nodes.push(current);
    current.children.forEach(visitNode);
  };
  visitNode(node);
  return nodes;
}

function getText(node: ShadowNode): string {
  if (node.family.viewName === 'RCTRawText') return String(node.props.text);
  return node.children.map(getText).join('');
}

/** Returns the name that a screen reader gives a control or a text, and null for other views. */
export function getLabel(node: ShadowNode): string | null {
  const { accessibilityLabel, accessible } = node.props;
  if (typeof accessibilityLabel === 'string') return accessibilityLabel;
  return accessible || node.family.viewName === 'RCTText'
    ? getText(node)
    : null;
}

/** A screen reader skips such a view, which includes each screen below the top one. */
export function isHidden(node: ShadowNode): boolean {
  const {
    props,
    family: { parent },
  } = node;
  const isCoveredScreen =
    parent?.viewName === 'RNSScreenStack' &&
    parent.mountedNode?.children.at(-1) !== node;
  return (
    isCoveredScreen ||
    props.display === 'none' ||
    props.accessibilityElementsHidden === true ||
    props.importantForAccessibility === 'no-hide-descendants'
  );
}
