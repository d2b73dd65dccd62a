import { Text } from '@/components/base/Text';

/** Small print under the controls of a screen that stands outside the ledger. */
export function Remark({ children }: { children: string }) {
  return (
    <Text size="support" tone="muted" className="text-center web:text-balance">
      {children}
    </Text>
  );
}
