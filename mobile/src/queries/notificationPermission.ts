import { useMutation, useQuery } from '@tanstack/react-query';
import type { PermissionStatus } from '../platform/Platform';
import { usePlatform } from '../platform/usePlatform';

interface NotificationPermission {
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** status is read again when the user returns from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatform();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: () => refetch(),
  });
  return { status, requestPermission };
}
