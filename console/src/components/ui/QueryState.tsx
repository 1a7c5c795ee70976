import type { ReactElement, ReactNode } from 'react';
import { ErrorNotice } from './ErrorNotice';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton until the first result. A failed refresh keeps the data under its error. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const { data, error } = query;
  if (data === undefined && !error) {
    return (
      <div role="status" aria-label="Loading" className="space-y-4 motion-safe:animate-pulse">
        <div className="h-24 rounded-2xl bg-slate-200" />
        <div className="h-72 rounded-2xl bg-slate-200" />
      </div>
    );
  }
  return (
    <>
      <ErrorNotice error={error} onRetry={() => void query.refetch()} />
      {data !== undefined && children(data)}
    </>
  );
}
