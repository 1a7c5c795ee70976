import { ApiError } from '@aljihu/contracts';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useLocation, useParams } from 'react-router';
import { CaseView } from '../components/case/CaseView';
import { PageHeading } from '../components/ui/PageHeading';
import { QueryState } from '../components/ui/QueryState';
import { useCaseDetail } from '../queries/cases';

export function CasePage(): ReactElement {
  const { caseId = '' } = useParams();
  // CaseTable passes the path of its page. A direct link has no state.
  const queuePath: unknown = useLocation().state;
  const query = useCaseDetail(caseId);
  const isNotFound = query.error instanceof ApiError && query.error.code === 'not_found';

  return (
    <>
      <Link
        to={typeof queuePath === 'string' ? queuePath : '/'}
        className="mb-3 flex w-fit items-center gap-1.5 py-1 font-semibold text-green-800 hover:underline"
      >
        <ArrowLeft size={16} />
        Back to the queue
      </Link>
      {isNotFound ? (
        <PageHeading
          title="Case not found"
          subtitle="Check the link, or search for its reference."
        />
      ) : (
        <QueryState query={query}>
          {(detail) => <CaseView key={caseId} detail={detail} />}
        </QueryState>
      )}
    </>
  );
}
