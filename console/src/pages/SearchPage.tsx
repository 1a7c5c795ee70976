import { CASE_PAGE_SIZE } from '@aljihu/contracts';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { CaseTable } from '../components/queue/CaseTable';
import { EmptyState } from '../components/ui/EmptyState';
import { PageHeading } from '../components/ui/PageHeading';
import { QueryState } from '../components/ui/QueryState';
import { useCaseSearch } from '../queries/cases';

function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const query = useCaseSearch(searchText);

  return (
    <>
      <PageHeading
        title="Search results"
        subtitle={`The newest cases for “${searchText}”, up to ${CASE_PAGE_SIZE}.`}
      />
      <QueryState query={query}>
        {({ cases }) =>
          cases.length > 0 ? (
            <CaseTable caption="Search results" cases={cases} loadedAt={query.dataUpdatedAt} />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No case found"
              message="Enter a whole case reference (CS-…), receipt reference (ALJ-…) or phone number."
            />
          )
        }
      </QueryState>
    </>
  );
}

export function SearchPage(): ReactElement {
  const searchText: unknown = useLocation().state;
  return typeof searchText === 'string' && searchText !== '' ? (
    <SearchResults searchText={searchText} />
  ) : (
    <Navigate to="/" replace />
  );
}
