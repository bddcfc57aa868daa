export default {
    team: 'Team',
    monthFormat: 'MMMM YYYY',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    side: { home: 'Home', away: 'Away' },
    sideMark: { home: 'vs', away: '@' },
    calledOff: 'Off',
    legend: 'vs Home · @ Away',
    empty: 'No official games this month.',
};
