import { z } from 'zod';
import { japanDate, type Delay } from '@/domain';
import { dateSchema, idSchema } from '@/domain/schemas';
import type { DocumentRoute, DocumentSource, ServerContext } from '../context';
import { delaySchema, notFound, parseInput } from '../http';
import { readDay } from './days.service';

const GAMES_PATH = /^\/games(?:\/([^/]+)(\/record)?)?\/?$/;

const querySchema = z.object({ date: dateSchema.optional(), delay: delaySchema });

/** `/games?date=`, `/games/{id}` and `/games/{id}/record`. */
export function gameDocuments(context: ServerContext): DocumentRoute {
    const { epoch, clock, games } = context;

    function daySource(date: string, delay: Delay): DocumentSource {
        return { key: `day ${date} ${delay}`, topic: `day:${date}`, read: () => readDay(context, date, delay) };
    }

    function gameSource(id: string, delay: Delay, isRecord: boolean): DocumentSource {
        return {
            key: `${isRecord ? 'record' : 'game'} ${id} ${delay}`,
            topic: `game:${id}`,
            async read() {
                if (!idSchema.safeParse(id).success) throw notFound('game with such an id');
                const { value, expiresAt } = await games.state(id, delay);
                const content = isRecord ? { record: value.record } : value.scored;
                return { value: { epoch, revision: value.revision, ...content }, expiresAt };
            },
        };
    }

    return (path, query) => {
        const match = GAMES_PATH.exec(path);
        if (!match) return null;
        const [, id, record] = match;
        const { date, delay } = parseInput(querySchema, query);
        return id ? gameSource(id, delay, Boolean(record)) : daySource(date ?? japanDate(clock()), delay);
    };
}
