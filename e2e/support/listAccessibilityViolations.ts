import type { ReactTestRendererJSON } from 'react-test-renderer';

type HostNode = ReactTestRendererJSON;
type HostTree = HostNode | string | null | HostTree[];

const SWITCH_TYPES = new Set(['RCTSwitch', 'AndroidSwitch']);

function collectText(node: HostNode | string): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(collectText).join(' ');
}

function isHidden({ props }: HostNode): boolean {
  return Boolean(
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants',
  );
}

function listMissingProperties(node: HostNode): string[] {
  const { type, props } = node;
  // Pressable and the Touchables give their host view onClick. Text keeps onPress.
  const isPressable = Boolean(props.onClick ?? props.onPress);
  const hasNativeRole = type === 'TextInput' || SWITCH_TYPES.has(type);
  if (props.accessible === false || !(isPressable || hasNativeRole)) {
    return [];
  }
  const hasRole = hasNativeRole || Boolean(props.accessibilityRole ?? props.role);
  // A screen reader falls back to the control's text. An icon's glyph is no letter or digit.
  const label = String(props.accessibilityLabel ?? props['aria-label'] ?? collectText(node));
  const hasLabel = /[\p{L}\p{N}]/u.test(label);
  return [...(hasRole ? [] : ['role']), ...(hasLabel ? [] : ['label'])];
}

/** Describes each control of a rendered tree that has no accessibility role or label. */
export function listAccessibilityViolations(tree: HostTree, parent?: HostNode): string[] {
  if (tree === null || typeof tree === 'string') {
    return [];
  }
  if (Array.isArray(tree)) {
    return tree.flatMap((child) => listAccessibilityViolations(child, parent));
  }
  if (isHidden(tree)) {
    return [];
  }
  return [
    ...listMissingProperties(tree).map((property) => {
      const nearbyText = collectText(parent ?? tree).slice(0, 80);
      return `${tree.type} near "${nearbyText}" has no accessibility ${property}`;
    }),
    ...listAccessibilityViolations(tree.children, tree),
  ];
}
