import { useId, type ReactElement, type ReactNode } from 'react';

interface PanelProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, trailing, children }: PanelProps): ReactElement {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className="flex flex-col gap-4 rounded-2xl border border-slate-200 bg-white p-5"
    >
      <div className="flex items-center justify-between gap-3">
        <h2 id={titleId} className="text-base font-bold">
          {title}
        </h2>
        {trailing}
      </div>
      {children}
    </section>
  );
}
