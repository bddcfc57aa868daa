import type { ReactElement } from 'react';
import { Label } from '@/components/common';
import { TeamLists } from '@/components/lineups';
import { Columns } from '@/components/statLines';
import { isUpcoming, type ScoredGame } from '@/domain';
import { useSavedCopy } from '@/hooks';
import { names, t } from '@/locales';
import { gamePreview, previewPath, untilLoaded } from '@/state';
import HotBatters from './HotBatters';
import Series from './Series';
import StarterForm from './StarterForm';

/** A game that has not begun: the starters, the clubs' series, who is hot, and the lineups once they are in. */
export default function GamePreview({ scored }: { scored: ScoredGame }): ReactElement {
    const { game } = scored;
    const query = { gameId: game.id };
    const hasFailed = gamePreview.useQueryState(query).error !== undefined;
    const preview = useSavedCopy(previewPath(game.id), gamePreview.useQuery(query, untilLoaded(hasFailed)).currentData);
    const [first, second] = names.sides.map((side) => {
        const playerId = game.probableStarters[side];
        return playerId && <StarterForm key={side} scored={scored} side={side} playerId={playerId} />;
    });
    const notYet = (text: string): ReactElement => (
        <Label size={13} muted align="center">
            {text}
        </Label>
    );
    return (
        <>
            {first || second ? <Columns left={first} right={second} /> : notYet(t('live.noStarters'))}
            {preview && (preview.hot.length > 0 || preview.series.latest.length > 0) && (
                <Columns
                    left={<Series scored={scored} series={preview.series} />}
                    right={<HotBatters scored={scored} hot={preview.hot} />}
                />
            )}
            <TeamLists scored={scored} kind="order" />
            {isUpcoming(game) && scored.lineup.length === 0 && notYet(t('lineups.notYet'))}
        </>
    );
}
