import type { ReactElement } from 'react';

interface DetailListProps {
  /** Values by label. An entry with no value is omitted. */
  details: Record<string, string | null | undefined>;
}

export function DetailList({ details }: DetailListProps): ReactElement {
  return (
    <dl className="divide-y divide-slate-100">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="flex justify-between gap-6 py-2 first:pt-0 last:pb-0">
            <dt className="shrink-0 text-slate-600">{label}</dt>
            <dd className="text-right font-medium wrap-anywhere">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
