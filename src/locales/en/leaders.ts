export default {
    title: 'League leaders',
    figure: 'Figure',
    leagues: { pro_central: 'Central', pro_pacific: 'Pacific', mlb: 'MLB' },
    // prettier-ignore
    titles: {
        avg: 'AVG', hr: 'HR', rbi: 'RBI', h: 'Hits', sb: 'SB', ops: 'OPS', era: 'ERA', w: 'Wins', so: 'K', sv: 'Saves', hld: 'Holds',
    },
    // prettier-ignore
    behind: {
        g: '{{value}} G', ab: '{{value}} AB', h: '{{value}} H', hr: '{{value}} HR', rbi: '{{value}} RBI', avg: '{{value}} AVG',
        obp: '{{value}} OBP', slg: '{{value}} SLG', ip: '{{value}} IP', l: '{{value}} L', soPer9: '{{value}} K/9',
    },
    through: 'Through {{day}}',
    partial: "{{share}} of this league's games are on record in full, so a figure may be short of the official one.",
    minimum: {
        batting: "Needs 3.1 plate appearances for each of his club's games.",
        pitching: "Needs an inning for each of his club's games.",
    },
    empty: {
        none: { title: 'No games on record', detail: 'Try another league or season.' },
        partial: { title: 'Only part of this season is on record', detail: 'That is too little to rank anyone fairly.' },
        early: { title: 'Too few games so far', detail: 'Leaders appear once the clubs have played five games each.' },
        unknown: { title: 'Not known from the source', detail: "It doesn't record this figure. Try another." },
        nobody: { title: 'Nobody yet', detail: 'No player has one, or has played enough to qualify.' },
    },
};
