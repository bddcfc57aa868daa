export default {
    howItWasWon: 'How it was won',
    howItWent: 'How it went',
    caveat: 'The chance to win: an estimate that ignores who is playing.',
    caveatWithGaps: 'The chance to win: an estimate that ignores who is playing. The source left out some plays.',
    scoring: 'Scoring plays',
    best: 'Best of the game',
    starters: 'Starting pitchers',
};
