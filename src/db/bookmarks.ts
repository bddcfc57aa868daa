import type { Bookmark } from '@/domain';
import { readJson, writeJson } from './storage';

const KEY = 'bookmarks';
const MOST_GAMES = 50;

type Stored = Bookmark & { gameId: string };

let queue: Promise<unknown> = Promise.resolve();

async function replace(gameId: string, bookmark: Bookmark): Promise<Bookmark | undefined> {
    const stored = await readJson(KEY);
    const all = (Array.isArray(stored) ? (stored as (Stored | null)[]) : []).filter((each): each is Stored =>
        Number.isInteger(each?.plays)
    );
    const others = all.filter((each) => each.gameId !== gameId);
    await writeJson(KEY, [{ gameId, ...bookmark }, ...others].slice(0, MOST_GAMES));
    return all.find((each) => each.gameId === gameId);
}

/** Stores the fan's bookmark in a game, and resolves to the previous one. */
export function moveBookmark(gameId: string, bookmark: Bookmark): Promise<Bookmark | undefined> {
    const moved = queue.then(() => replace(gameId, bookmark));
    queue = moved;
    return moved;
}
