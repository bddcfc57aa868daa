import type en from '../en/calendar';

export default {
    team: '球団',
    monthFormat: 'YYYY年M月',
    previousMonth: '前の月',
    nextMonth: '次の月',
    side: { home: 'ホーム', away: 'ビジター' },
    sideMark: { home: 'ホ', away: 'ビ' },
    calledOff: '中止',
    legend: 'ホ：ホーム　ビ：ビジター',
    empty: 'この月の公式戦はありません。',
} satisfies typeof en;
