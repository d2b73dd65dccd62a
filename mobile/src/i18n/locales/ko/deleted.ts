import type { Translation } from '@/i18n/translation';

export const deleted: Translation<'deleted'> = {
  title: '최근 삭제한 내역',
  explanation: '삭제한 내역은 {{days}}일 동안 구성원 누구나 복원할 수 있어요. 그 뒤에는 완전히 지워져요.',
  empty: '최근 {{days}}일 동안 삭제한 내역이 없어요.',
  on: '{{date}} 삭제',
  sharesOn: '{{date}}에 할부 {{total}}회 중 {{shares}}회 삭제',
  restore: '복원',
  restoreNamed: '{{name}} 복원',
  restored: '내역을 복원했어요',
};
