import type { ReactElement } from 'react';
import { CaseTable } from '../components/queue/CaseTable';
import { CountCards } from '../components/queue/CountCards';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PageHeading } from '../components/ui/PageHeading';
import { QueryState } from '../components/ui/QueryState';
import { useCaseQueue } from '../queries/cases';
import type { QueueView } from '../queueViews';

const UNRESOLVED_TEXT = {
  subtitle: 'Cases that need an agent, oldest first.',
  emptyTitle: 'Nothing is waiting',
  emptyMessage: 'New cases appear here on their own.',
};

const RESOLVED_TEXT = {
  subtitle: 'Finished cases, newest first.',
  emptyTitle: 'No resolved cases yet',
  emptyMessage: 'A case moves here once it is decided or closed.',
};

export function QueuePage({ view }: { view: QueueView }): ReactElement {
  const query = useCaseQueue(view.filter);
  const text = view.filter.isResolved ? RESOLVED_TEXT : UNRESOLVED_TEXT;

  return (
    <>
      <PageHeading title={view.title} subtitle={text.subtitle} />
      <QueryState query={query}>
        {({ pages }) => {
          const cases = pages.flatMap((page) => page.cases);
          const counts = pages.at(-1)?.unresolvedCounts;
          return (
            <>
              {counts && !view.filter.isResolved && <CountCards counts={counts} />}
              {cases.length > 0 ? (
                <CaseTable caption={view.title} cases={cases} loadedAt={query.dataUpdatedAt} />
              ) : (
                <EmptyState icon={view.icon} title={text.emptyTitle} message={text.emptyMessage} />
              )}
              {query.hasNextPage && (
                <div className="text-center">
                  <Button
                    label="Load more cases"
                    isLoading={query.isFetchingNextPage}
                    onClick={() => void query.fetchNextPage()}
                  />
                </div>
              )}
            </>
          );
        }}
      </QueryState>
    </>
  );
}
