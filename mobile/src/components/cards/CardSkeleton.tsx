import type { ReactNode } from 'react';
import { radii, sizes } from '../../constants/theme';
import { Skeleton, SkeletonRows } from '../ui';

export function CardSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={sizes.cardTile} radius={radii.tile} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
