import { useBook, type Book } from '../play/useBook';
import { usePages } from '../play/usePages';

/** The book's two ways of writing, each closing the page unless the engine refuses. */
export function useFinish(): { [Way in 'enter' | 'amend']: (...input: Parameters<Book[Way]>) => void } {
    const { enter, amend } = useBook();
    const openPage = usePages();
    return {
        enter: (bodies, players) => enter(bodies, players) && openPage(null),
        amend: (record) => amend(record) && openPage(null),
    };
}
