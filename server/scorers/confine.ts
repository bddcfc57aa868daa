import isEqual from 'fast-deep-equal';
import { SIDES, type GameRecord, type GameUpdate, type Header, type Player } from '@/domain';
import type { Db } from '../db';
import type { GameStore } from '../games/gameStore';
import type { ScorersTable } from './scorers.tables';

/**
 * Holds a scorer's update to his own game. Player pages, search and standings take names from any game, so a team or a player
 * who also appears in somebody else's keeps the entry that he has there.
 */
export class Confinement {
    constructor(
        private readonly db: Db,
        private readonly gameStore: GameStore,
        private readonly scorer: ScorersTable,
        private readonly stored: GameRecord
    ) {}

    async apply(update: GameUpdate, isDemo: boolean): Promise<GameUpdate> {
        const players: Player[] = [];
        for (const player of update.players ?? []) players.push(await this.player(player));
        return {
            ...update,
            ...(update.players && { players }),
            ...(update.header && { header: await this.header(update.header, isDemo) }),
        };
    }

    private async header(sent: Header, isDemo: boolean): Promise<Header> {
        const { credit, isReplay, replayOf } = this.stored.header ?? {};
        // As it will be stored, without the fields that are unset.
        const header: Header = JSON.parse(JSON.stringify({ ...sent, credit, isReplay, replayOf, isDemo: isDemo || undefined }));
        for (const side of SIDES) {
            const { id } = sent[side];
            const teamIn = ({ header }: GameRecord) => [header?.away, header?.home].find((team) => team?.id === id);
            const games = this.othersGames().where((game) => game.or([game('away_id', '=', id), game('home_id', '=', id)]));
            header[side] = await this.allowedEntry(sent[side], teamIn, games);
        }
        return header;
    }

    private async player(sent: Player): Promise<Player> {
        const playerIn = ({ players = [], box }: GameRecord) =>
            [...players, ...(box?.players ?? [])].find(({ id }) => id === sent.id);
        const games = this.othersGames().where(
            'id',
            'in',
            this.db.selectFrom('game_players').select('game_id').where('player_id', '=', sent.id)
        );
        // A club's player may also play for its farm team.
        return { ...(await this.allowedEntry(sent, playerIn, games)), teamId: sent.teamId };
    }

    private othersGames() {
        const own = this.db.selectFrom('scorer_games').select('game_id').where('code_hash', '=', this.scorer.code_hash);
        return this.db.selectFrom('games').select(['id', 'revision']).where('date', 'is not', null).where('id', 'not in', own);
    }

    /** What was sent, unless one of `games` has this team or player too: then the entry that is stored, in this game or in that. */
    private async allowedEntry<Entry>(
        sent: Entry,
        entryIn: (record: GameRecord) => Entry | undefined,
        games: ReturnType<Confinement['othersGames']>
    ): Promise<Entry> {
        const here = entryIn(this.stored);
        if (isEqual(here, sent)) return sent;
        const latest = await games.orderBy('date', 'desc').orderBy('id').limit(1).executeTakeFirst();
        if (!latest) return sent;
        if (here) return here;
        const there = (await this.gameStore.load(this.db, [latest])).get(latest.id);
        // The players of one team mostly come from one game.
        if (there) this.gameStore.keep(there);
        return (there?.record && entryIn(there.record)) ?? sent;
    }
}
