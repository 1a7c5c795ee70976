import type { ReactElement } from 'react';
import logoUrl from '../../assets/logo.svg';

export function Wordmark(): ReactElement {
  return (
    <div className="flex items-center gap-2">
      <img src={logoUrl} alt="" className="size-11" />
      <div>
        <p className="text-xl leading-none font-extrabold text-white">Aljihu</p>
        <p className="mt-1 text-xs font-semibold text-green-400">Support console</p>
      </div>
    </div>
  );
}
