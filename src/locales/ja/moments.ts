import type en from '../en/moments';

export default {
    inReach: {
        perfect_game: '完全投球中',
        no_hitter: '無安打投球中',
        walk_off_chance: 'サヨナラのチャンス',
        cycle: 'サイクル王手',
        shutout: '完封ペース',
    },
    achieved: { perfect_game: '完全試合', no_hitter: '無安打試合', cycle: 'サイクル安打', shutout: '完封' },
    detail: {
        pitching: '{{name}} {{innings}}回まで',
        combined: '{{team}}の継投',
        needs: '{{name}} 残るは{{hit}}',
        walkOff: '{{team}}、一打で決着も',
    },
    hit: { single: '単打', double: '二塁打', triple: '三塁打', home_run: '本塁打' },
} satisfies typeof en;
