import { useEffect, type ReactElement, type ReactNode } from 'react';

interface PageHeadingProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function PageHeading({ title, subtitle, trailing }: PageHeadingProps): ReactElement {
  useEffect(() => {
    document.title = `${title} · Aljihu Support`;
  }, [title]);

  return (
    <div className="space-y-1">
      <div className="flex flex-wrap items-center gap-3">
        <h1 className="text-2xl font-extrabold tracking-tight">{title}</h1>
        {trailing}
      </div>
      <p className="text-slate-600 wrap-anywhere">{subtitle}</p>
    </div>
  );
}
