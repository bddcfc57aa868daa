export default {
    starter: 'Starting pitcher',
    probableStarter: 'Probable starter',
    versus: 'vs {{team}}',
    onRecord: '(on record)',
    seasonSeries: 'Season series',
    postseasonSeries: 'This series',
    ties: '{{ties}} tied',
    wonBy: '{{team}} won',
    partial: 'Only some of the season’s games are on record.',
    hot: 'Who is hot',
    lastGames: 'Last {{games}} games:',
};
