import { useQuery } from '@tanstack/react-query';

import { hasBiometrics } from '@/services/device/biometrics';

/** Whether this device has a face or finger enrolled. */
export const useHasBiometrics = (): boolean =>
  useQuery({ queryKey: ['biometrics'], queryFn: hasBiometrics, networkMode: 'always', initialData: false }).data;
