import { useState, type ReactElement } from 'react';
import { LineScore, Panel } from '@/components/common';
import { otherSide, SIDES, type Decisions, type Side } from '@/domain';
import { proposeDecisions, recordBefore } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Chip, Choice, Heading, Key, KeyRow, Wrap } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';

/** After the last play: the line score, and the pitchers of record for him to confirm. */
export default function DecisionsPad(): ReactElement {
    const { record, target, state, scored, enter } = useBook();
    const [chosen, setChosen] = useState<Partial<Decisions>>({});
    const { win, loss, save, holds } = {
        ...(state.decisions ?? proposeDecisions(recordBefore(record, target?.entryId))),
        ...chosen,
    };
    const decisions = { win, loss, save, holds };
    const winner = SIDES.find((side) => state.teams[side].runs > state.teams[otherSide(side)].runs);
    const pitchersOf = (side: Side): string[] => [...state.teams[side].pitching.keys()];
    const relievers = SIDES.flatMap((side) => pitchersOf(side).slice(1));
    const isConfirmed = state.decisions !== null && Object.keys(chosen).length === 0;

    const renderChoice = (field: 'win' | 'loss' | 'save', pitchers: string[]): ReactElement => (
        <Choice
            title={say(`decisions.${field}`)}
            options={[...pitchers, null]}
            labelOf={(playerId) => (playerId ? nameIn(state, playerId) : say('decisions.none'))}
            value={decisions[field]}
            onChange={(playerId) => setChosen({ ...chosen, [field]: playerId })}
        />
    );
    const toggleHold = (playerId: string): void =>
        setChosen({
            ...chosen,
            holds: holds?.includes(playerId) ? holds.filter((id) => id !== playerId) : [...(holds ?? []), playerId],
        });

    return (
        <>
            <Panel>
                <LineScore game={scored.game} teams={scored.teams} />
            </Panel>
            {state.status === 'final' && (winner || (holds && relievers.length > 0)) && (
                <>
                    <Heading>{say('decisions.title')}</Heading>
                    {winner && renderChoice('win', pitchersOf(winner))}
                    {winner && renderChoice('loss', pitchersOf(otherSide(winner)))}
                    {winner && holds && renderChoice('save', pitchersOf(winner).slice(1).slice(-1))}
                    {holds && relievers.length > 0 && (
                        <Wrap title={say('decisions.holds')}>
                            {relievers.map((playerId) => (
                                <Chip
                                    key={playerId}
                                    label={nameIn(state, playerId)}
                                    isOn={holds.includes(playerId)}
                                    onPress={() => toggleHold(playerId)}
                                />
                            ))}
                        </Wrap>
                    )}
                    <KeyRow>
                        <Key
                            tone="main"
                            label={say(isConfirmed ? 'decisions.confirmed' : 'decisions.confirm')}
                            disabled={isConfirmed}
                            onPress={() => enter([{ kind: 'decisions', ...decisions }])}
                        />
                    </KeyRow>
                </>
            )}
        </>
    );
}
