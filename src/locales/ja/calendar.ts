import type en from '../en/calendar';

export default {
    team: '球団',
    monthFormat: 'YYYY年M月',
    previousMonth: '前の月',
    nextMonth: '次の月',
    side: { home: 'ホーム', away: 'ビジター' },
    sideMark: { home: 'ホ', away: 'ビ' },
    chooseMonth: '月を選ぶ',
    year: '{{year}}年',
    previousYear: '前の年',
    nextYear: '次の年',
    status: { live: '試合中', suspended: '中断', final: '終了', postponed: '中止', cancelled: 'ノー\nゲーム' },
    legend: 'ホ：ホーム　ビ：ビジター',
    empty: 'この月の公式戦はありません。',
} satisfies typeof en;
