import type { Translation } from '@/i18n/translation';

export const categories: Translation<'categories'> = {
  defaults: {
    food: '食費',
    transport: '交通費',
    shopping: '買い物',
    leisure: '娯楽',
    groceries: '食材・日用品',
    cafe: 'カフェ',
    housing: '住居費',
    bills: '光熱・通信',
    health: '医療・健康',
    education: '教育費',
    gifts: '交際費',
    travel: '航空券・宿泊',
    other: 'その他',
    salary: '給与',
    refund: '返金',
    other_income: 'その他の収入',
  },
};
