import type { ReactElement } from 'react';
import { t } from '@/locales';
import PlayRow from '../PlayRow';
import PlayList, { type PlaysProps } from './PlayList';

/** In the order that they happened, unlike the log. */
export default function ScoringPlays({ plays, ...row }: PlaysProps): ReactElement | null {
    const scoring = plays.filter(({ entry }) => entry.score);
    if (scoring.length === 0) return null;
    return (
        <PlayList testID="scoring-plays" title={t('recap.scoring')}>
            {scoring.map((play) => (
                <PlayRow key={play.entry.id} testID="scoring-play" play={play} showsInning {...row} />
            ))}
        </PlayList>
    );
}
