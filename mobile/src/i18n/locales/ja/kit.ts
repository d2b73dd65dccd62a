import type { Translation } from '@/i18n/translation';

export const kit: Translation<'kit'> = {
  tabs: { Home: 'ホーム', Ledger: '明細', Budgets: '予算', Assets: '資産', Settings: '設定' },
  keys: { divide: '割る', times: '掛ける', minus: '引く', plus: '足す', point: '小数点', backspace: '1桁消す' },
  chooseMonth: '月を選択',
  previousMonth: '前の月',
  nextMonth: '次の月',
  previousYear: '前の年',
  nextYear: '次の年',
  year: '{{year}}年',
  noCard: '現金',
  noCurrency: '該当する通貨がありません。USDなどのコードでお試しください。',
  pickRange: '初日と最終日を順に選んでください',
  chooseRange: '{{range}}に決定',
};
