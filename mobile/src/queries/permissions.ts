import { useMutation, useQuery } from '@tanstack/react-query';
import type { PermissionStatus } from '../platform/Platform';
import { usePlatform } from '../platform/usePlatform';

interface Permission {
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** status is read again when the user returns from the system settings. */
export function usePermission(capabilityName: 'camera' | 'notifications'): Permission {
  const capability = usePlatform()[capabilityName];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', capabilityName],
    queryFn: () => capability.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => capability.requestPermission(),
    onSuccess: () => refetch(),
  });
  return { status, requestPermission };
}
