import { errorCode } from '@/hooks';
import { useFormat } from '@/i18n';
import { ErrorText } from '@/components/forms/Field';

/** Why a request failed, and nothing while it has not. */
export function RequestErrorText({ error }: { error: unknown }) {
  const format = useFormat();
  return <ErrorText>{error ? format.error(errorCode(error)) : undefined}</ErrorText>;
}
