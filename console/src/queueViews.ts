import { CASE_CATEGORIES, type CaseCategory } from '@aljihu/contracts';
import { Archive, Banknote, Inbox, ShieldAlert, Smartphone, type LucideIcon } from 'lucide-react';

export interface QueueView {
  path: string;
  title: string;
  icon: LucideIcon;
  filter: { isResolved: boolean; category: CaseCategory | null };
}

function createCategoryView(category: CaseCategory, title: string, icon: LucideIcon): QueueView {
  return { path: `/${category}`, title, icon, filter: { isResolved: false, category } };
}

export const CATEGORY_VIEWS: Record<CaseCategory, QueueView> = {
  disputes: createCategoryView('disputes', 'Disputes', ShieldAlert),
  devices: createCategoryView('devices', 'Devices', Smartphone),
  payments: createCategoryView('payments', 'Payments', Banknote),
};

export const QUEUE_VIEWS: QueueView[] = [
  { path: '/', title: 'Case queue', icon: Inbox, filter: { isResolved: false, category: null } },
  ...CASE_CATEGORIES.map((category) => CATEGORY_VIEWS[category]),
  {
    path: '/resolved',
    title: 'Resolved',
    icon: Archive,
    filter: { isResolved: true, category: null },
  },
];
