import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({ icon: Icon, title, message }: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center gap-2 rounded-2xl border border-dashed border-slate-300 px-6 py-16 text-center">
      <Icon size={32} className="text-slate-500" />
      <h2 className="text-base font-bold">{title}</h2>
      <p className="text-slate-600">{message}</p>
    </div>
  );
}
