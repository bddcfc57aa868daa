import type { ReactElement } from 'react';
import { Deferred, Notice } from '@/components/common';
import { Columns, StatsPage } from '@/components/statLines';
import { isCalledOff, isUpcoming, type Game, type ScoredGame } from '@/domain';
import { useIsTablet } from '@/hooks';
import { names, t } from '@/locales';
import Batting from './Batting';
import GameFacts from './GameFacts';
import OnTheMound from './OnTheMound';
import PitchingTable from './PitchingTable';
import Score from './Score';
import Starters from './Starters';

function reasonForNoLines(game: Game): 'upcoming' | 'calledOff' | 'scoreOnly' | null {
    if (isUpcoming(game)) return 'upcoming';
    if (isCalledOff(game)) return 'calledOff';
    return game.coverage === 'score' ? 'scoreOnly' : null;
}

export default function BoxScoreTab({ scored }: { scored: ScoredGame }): ReactElement {
    const isTablet = useIsTablet();
    const { game } = scored;
    const reason = reasonForNoLines(game);
    const [left, right] = names.sides.map((side) => <PitchingTable key={side} scored={scored} side={side} />);
    const mound = game.matchup && <OnTheMound scored={scored} pitcherId={game.matchup.pitcherId} />;
    const facts = <GameFacts scored={scored} />;
    return (
        <StatsPage testID="box-score" credit={game.credit}>
            {game.awayScore !== null && <Score scored={scored} />}
            {reason && <Notice tone="neutral">{t(`boxScore.${reason}`)}</Notice>}
            {reason === 'upcoming' && <Starters scored={scored} />}
            {(!reason || game.startingNine) && <Batting scored={scored} />}
            <Deferred>
                {!isTablet && mound}
                {!reason && <Columns left={left} right={right} />}
                {isTablet && mound ? <Columns left={mound} right={facts} /> : facts}
            </Deferred>
        </StatsPage>
    );
}
