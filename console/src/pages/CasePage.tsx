import { ArrowLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { CaseView } from '../components/case/CaseView';
import { QueryState } from '../components/ui/QueryState';
import { useCaseDetail } from '../queries/cases';

export function CasePage(): ReactElement {
  const { caseId = '' } = useParams();
  const query = useCaseDetail(caseId);

  return (
    <>
      <Link
        to="/"
        className="mb-3 flex w-fit items-center gap-1.5 py-1 font-semibold text-green-800 hover:underline"
      >
        <ArrowLeft size={16} />
        Back to the queue
      </Link>
      <QueryState query={query}>{(detail) => <CaseView key={caseId} detail={detail} />}</QueryState>
    </>
  );
}
