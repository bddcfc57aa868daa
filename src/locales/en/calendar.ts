export default {
    team: 'Team',
    monthFormat: 'MMMM YYYY',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    side: { home: 'Home', away: 'Away' },
    sideMark: { home: 'vs', away: '@' },
    chooseMonth: 'Choose a month',
    year: '{{year}}',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    /** Short enough for a cell. */
    status: { live: 'LIVE', suspended: 'Susp.', final: 'Final', postponed: 'PPD', cancelled: 'No game' },
    legend: 'vs Home · @ Away · PPD Postponed',
    empty: 'No official games this month.',
};
