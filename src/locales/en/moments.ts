export default {
    /** A tag's few words. */
    inReach: {
        perfect_game: 'Perfect game going',
        no_hitter: 'No-hitter going',
        walk_off_chance: 'Walk-off chance',
        cycle: 'A hit from the cycle',
        shutout: 'Shutout in reach',
    },
    achieved: { perfect_game: 'Perfect game', no_hitter: 'No-hitter', cycle: 'Hit for the cycle', shutout: 'Shutout' },
    /** What the game's own screen adds. */
    detail: {
        pitching: '{{name}}, through {{innings}}',
        combined: '{{team}} pitchers',
        needs: '{{name}} needs {{hit}}',
        walkOff: '{{team}} can end it here',
    },
    hit: { single: 'a single', double: 'a double', triple: 'a triple', home_run: 'a home run' },
};
