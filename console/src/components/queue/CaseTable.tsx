import { formatNaira, type CaseSummary } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { CASE_KIND_LABELS, CASE_STATUS_BADGES } from '../../text/caseLabels';
import { formatAge, formatDateTime } from '../../text/formatTime';
import { Badge } from '../ui/Badge';

interface CaseTableProps {
  caption: string;
  cases: CaseSummary[];
  loadedAt: number;
}

export function CaseTable({ caption, cases, loadedAt }: CaseTableProps): ReactElement {
  const { pathname } = useLocation();

  return (
    <div className="overflow-x-auto rounded-2xl border border-slate-200 bg-white">
      <table className="w-full min-w-200 table-fixed text-left">
        <caption className="sr-only">{caption}</caption>
        <thead className="bg-slate-50 text-xs tracking-wider text-slate-600 uppercase">
          <tr className="*:px-5 *:py-3 *:font-semibold">
            <th scope="col" className="w-38">
              Case
            </th>
            <th scope="col">Subject</th>
            <th scope="col" className="w-36 text-right">
              Amount
            </th>
            <th scope="col" className="w-40">
              Status
            </th>
            <th scope="col" className="w-40">
              Opened
            </th>
          </tr>
        </thead>
        <tbody>
          {cases.map(({ id, reference, kind, description, amountKobo, status, openedAt }) => (
            <tr
              key={id}
              className="relative border-t border-slate-100 *:px-5 *:py-3 hover:bg-slate-50"
            >
              <th scope="row">
                <Link
                  to={`/cases/${id}`}
                  state={pathname}
                  className="font-semibold whitespace-nowrap text-green-800 after:absolute after:inset-0 hover:underline"
                >
                  {reference}
                </Link>
              </th>
              <td>
                <p className="font-semibold">{CASE_KIND_LABELS[kind]}</p>
                <p className="truncate text-xs leading-5 text-slate-600">{description}</p>
              </td>
              <td className="text-right font-semibold tabular-nums">
                {amountKobo !== null && formatNaira(amountKobo)}
              </td>
              <td>
                <Badge {...CASE_STATUS_BADGES[status]} />
              </td>
              <td>
                <p className="font-medium">{formatAge(loadedAt - openedAt)}</p>
                <p className="text-xs leading-5 text-slate-600">{formatDateTime(openedAt)}</p>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
