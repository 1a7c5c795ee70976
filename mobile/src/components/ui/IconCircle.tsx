import type { ReactNode } from 'react';
import { sizes, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './TintedCircle';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = sizes.rowIcon,
}: IconCircleProps): ReactNode {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size / 2} />
    </TintedCircle>
  );
}
