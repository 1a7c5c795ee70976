import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { MouseEvent, ReactElement } from 'react';

const VARIANT_CLASSES = {
  primary: 'border-navy bg-navy text-white enabled:hover:bg-navy-light',
  secondary: 'border-slate-300 bg-white text-slate-900 enabled:hover:bg-slate-100',
  danger: 'border-red-300 bg-white text-red-700 enabled:hover:bg-red-50',
};

export interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  type?: 'button' | 'submit';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  onClick?: () => void;
}

export function Button({
  label,
  variant = 'secondary',
  type = 'button',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  onClick,
}: ButtonProps): ReactElement {
  // A loading button ignores clicks instead of being disabled, which would drop keyboard focus.
  function handleClick(event: MouseEvent): void {
    if (isLoading) {
      event.preventDefault();
    } else {
      onClick?.();
    }
  }

  return (
    <button
      type={type}
      disabled={isDisabled}
      aria-disabled={isLoading || isDisabled}
      onClick={handleClick}
      className={`inline-flex min-h-10 items-center justify-center gap-2 rounded-xl border px-4 font-semibold whitespace-nowrap transition-colors disabled:opacity-50 ${VARIANT_CLASSES[variant]}`}
    >
      {isLoading && <LoaderCircle size={16} className="motion-safe:animate-spin" />}
      {!isLoading && Icon && <Icon size={16} />}
      {label}
    </button>
  );
}
