import type { AssistantItem } from '@aljihu/contracts';

export const HUB_TABS = ['remembers', 'watching', 'done', 'needsYou'] as const;

export type HubTab = (typeof HUB_TABS)[number];

export const HUB_TAB_ICONS = {
  remembers: 'bookmark',
  watching: 'alarm',
  done: 'checkmark-circle',
  needsYou: 'hand-left',
} as const;

/** A confirmed draft whose payment is pending needs nothing from the user, so it is watched. */
function getHubTab(item: AssistantItem): HubTab {
  switch (item.kind) {
    case 'memory':
      return 'remembers';
    case 'watch':
      return 'watching';
    case 'action_done':
      return 'done';
    case 'needs_confirm':
      return item.transactionId === null ? 'needsYou' : 'watching';
  }
}

export function listTabItems(items: AssistantItem[], tab: HubTab): AssistantItem[] {
  return items.filter((item) => getHubTab(item) === tab);
}
