import type { ReactElement } from 'react';
import { bestPlayers, type Performance, type Play, type ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import Performances from './Performances';

const BEST_SHOWN = 3;

/** The best players, and the two starters. Box lines are enough for both. */
export default function Standouts({ scored, plays = [] }: { scored: ScoredGame; plays?: Play[] }): ReactElement {
    const starters = names.sides.flatMap((side): Performance[] => {
        const line = scored.pitching.find((each) => each.side === side);
        return line ? [{ ...line, role: 'pitching' }] : [];
    });
    return (
        <>
            <Performances
                scored={scored}
                testID="best-players"
                title={t('recap.best')}
                lines={bestPlayers(scored, plays, BEST_SHOWN)}
            />
            <Performances scored={scored} testID="starters-lines" title={t('recap.starters')} lines={starters} />
        </>
    );
}
