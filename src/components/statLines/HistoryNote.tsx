import type { ReactElement } from 'react';
import type { StatLine } from '@/domain';
import type { StatLines } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';

interface HistoryNoteProps {
    status: StatLines['status'];
    /** Any line of those shown. */
    line: Pick<StatLine, 'partial'> | undefined;
    /** Said when there is no line, or one that rests on no game. */
    whenEmpty?: string;
}

/** Says why figures from earlier games are missing, or how many games they rest on if that may not be all. */
export default function HistoryNote({ status, line, whenEmpty }: HistoryNoteProps): ReactElement | null {
    if (status !== 'ready') return <Footnote>{t(`figures.${status}`)}</Footnote>;
    if (!line || line.partial?.games === 0) return <Footnote>{whenEmpty ?? t('figures.none')}</Footnote>;
    return line.partial ? <Footnote>{t('figures.partial', { count: line.partial.games })}</Footnote> : null;
}
