import { errorCode } from '@/hooks';
import { useFormat } from '@/i18n';
import { reportFault } from '@/services/crash/report-fault';
import { toast } from './Toast';

/** Gives the function that says in a toast why something failed. */
export function useFailureToast(): (error: unknown) => void {
  const format = useFormat();
  return (error) => {
    reportFault(error);
    toast(format.error(errorCode(error)), { kind: 'error' });
  };
}
