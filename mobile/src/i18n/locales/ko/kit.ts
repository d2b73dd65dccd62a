import type { Translation } from '@/i18n/translation';

export const kit: Translation<'kit'> = {
  tabs: { Home: '홈', Ledger: '내역', Budgets: '예산', Assets: '자산', Settings: '설정' },
  keys: {
    divide: '나누기',
    times: '곱하기',
    minus: '빼기',
    plus: '더하기',
    point: '소수점',
    backspace: '한 자리 지우기',
  },
  chooseMonth: '월 선택',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  previousYear: '이전 해',
  nextYear: '다음 해',
  year: '{{year}}년',
  noCard: '현금',
  noCurrency: '맞는 통화가 없어요. USD 같은 코드로 찾아보세요.',
  pickRange: '첫날과 마지막 날을 차례로 눌러 주세요',
  chooseRange: '{{range}} 선택',
};
