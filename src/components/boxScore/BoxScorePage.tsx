import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineScore, Notice, Panel } from '@/components/common';
import { AfterFirstFrame, Columns, StatsPage } from '@/components/statLines';
import { isCalledOff, isUpcoming, type Game, type ScoredGame } from '@/domain';
import { useNames } from '@/hooks';
import Batting from './Batting';
import GameFacts from './GameFacts';
import OnTheMound from './OnTheMound';
import PitchingTable from './PitchingTable';
import Starters from './Starters';

function reasonForNoLines(game: Game): 'upcoming' | 'calledOff' | 'scoreOnly' | null {
    if (isUpcoming(game)) return 'upcoming';
    if (isCalledOff(game)) return 'calledOff';
    return game.coverage === 'score' ? 'scoreOnly' : null;
}

function BoxScorePage({ scored }: { scored: ScoredGame }): ReactElement {
    const { t } = useTranslation();
    const { game, teams } = scored;
    const reason = reasonForNoLines(game);
    const [left, right] = useNames().sides.map((side) => <PitchingTable key={side} scored={scored} side={side} />);
    return (
        <StatsPage testID="box-score">
            {game.awayScore !== null && (
                <Panel>
                    <LineScore game={game} teams={teams} />
                </Panel>
            )}
            {reason && <Notice tone="neutral">{t(`boxScore.${reason}`)}</Notice>}
            {reason === 'upcoming' && <Starters scored={scored} />}
            {(!reason || game.startingNine) && <Batting scored={scored} />}
            <AfterFirstFrame>
                {!reason && <Columns left={left} right={right} />}
                {game.matchup ? (
                    <Columns left={<OnTheMound scored={scored} />} right={<GameFacts scored={scored} />} />
                ) : (
                    <GameFacts scored={scored} />
                )}
            </AfterFirstFrame>
        </StatsPage>
    );
}

export default memo(BoxScorePage);
