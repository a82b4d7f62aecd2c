import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../../../ports/PushService';
import { useRuntime } from '../../../runtime/runtimeContext';

const PUSH_PERMISSION_KEY = ['pushPermission'];

type PushPermissionControls = {
  /** Null until it has been read from the system. */
  permission: PushPermission | null;
  /** Shows the system prompt while the permission is undetermined. Call it from a tap only. */
  requestPermission: () => Promise<PushPermission>;
};

export const usePushPermission = (): PushPermissionControls => {
  const { push } = useRuntime();
  const queryClient = useQueryClient();
  // Always stale, so it is read again on returning from the system settings.
  const { data } = useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });

  const requestPermission = async (): Promise<PushPermission> => {
    const answer = await push.register();
    queryClient.setQueryData(PUSH_PERMISSION_KEY, answer);
    return answer;
  };

  return { permission: data ?? null, requestPermission };
};
