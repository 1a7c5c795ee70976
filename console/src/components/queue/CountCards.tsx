import { CASE_CATEGORIES, type CaseCategory } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { CATEGORY_VIEWS } from '../../queueViews';
import { TONE_CLASSES, type Tone } from '../ui/tones';

const CARD_APPEARANCE: Record<CaseCategory, { label: string; tone: Tone }> = {
  disputes: { label: 'Open disputes', tone: 'error' },
  devices: { label: 'Devices waiting', tone: 'info' },
  payments: { label: 'Payments to check', tone: 'pending' },
};

export function CountCards({ counts }: { counts: Record<CaseCategory, number> }): ReactElement {
  return (
    <div className="grid gap-4 sm:grid-cols-3">
      {CASE_CATEGORIES.map((category) => {
        const { path, icon: Icon } = CATEGORY_VIEWS[category];
        const { label, tone } = CARD_APPEARANCE[category];
        return (
          <NavLink
            key={category}
            to={path}
            className="flex items-center gap-4 rounded-2xl border border-slate-200 bg-white p-5 hover:border-slate-400 aria-[current=page]:border-navy"
          >
            <span className={`rounded-full p-3 ${TONE_CLASSES[tone]}`}>
              <Icon size={20} />
            </span>
            <span>
              <span className="block font-medium text-slate-600">{label}</span>
              <span className="block text-2xl font-extrabold tabular-nums">{counts[category]}</span>
            </span>
          </NavLink>
        );
      })}
    </div>
  );
}
