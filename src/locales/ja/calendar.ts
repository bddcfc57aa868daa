import type en from '../en/calendar';

export default {
    team: '球団',
    monthFormat: 'YYYY年M月',
    previousMonth: '前の月',
    nextMonth: '次の月',
    side: { home: 'ホーム', away: 'ビジター' },
    sideMark: { home: '対', away: '@' },
    calledOff: '中止',
    legend: '対：ホーム　@：ビジター　タップで試合一覧へ',
    empty: 'この月の公式戦はありません。',
} satisfies typeof en;
