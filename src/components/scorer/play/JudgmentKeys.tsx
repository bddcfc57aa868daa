import { Fragment, type ReactElement } from 'react';
import { defense, type GameState, type RunnerMove } from '@/domain';
import type { PlayBody, ResultBody, ScoredEntry } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Chip, Wrap } from '../parts';
import { nameIn } from '../wording';
import { useBook } from './useBook';

const PATHS = ['ground', 'line', 'fly', 'bunt'] as const;

interface JudgmentKeysProps {
    play: PlayBody;
    /** The play as the engine takes it, unless that refuses it. */
    entry: ScoredEntry | undefined;
    after: GameState;
    onChange: (play: PlayBody) => void;
    onAddError: () => void;
}

/** What the rules leave to the scorer. Each key shows the engine's proposal, and a tap overrules it. */
export default function JudgmentKeys({ play, entry, after, onChange, onAddError }: JudgmentKeysProps): ReactElement {
    const { state } = useBook();
    const told = entry?.told.at(-1);
    const runs = after.runs.filter(({ eventId }) => eventId === told?.id);
    const inThisHalf = state.plateAppearances.filter(({ inning, half }) => inning === state.inning && half === state.half);
    const pitchers = [...new Set([...inThisHalf, ...runs, defense(state)].map(({ pitcherId }) => pitcherId))];
    const { moves = [], errors = [] } = play;
    const judge = (move: RunnerMove): void => {
        const given = moves.find(({ from }) => from === move.from);
        onChange({ ...play, moves: [...moves.filter((other) => other !== given), { ...given, ...move }] });
    };

    const renderRun = ({ from, playerId, pitcherId, isEarned }: GameState['runs'][number]): ReactElement => {
        const player = nameIn(state, playerId);
        const nextPitcher = pitchers.at(pitchers.indexOf(pitcherId) - 1);
        return (
            <Fragment key={from}>
                <Chip
                    tone={isEarned ? 'plain' : 'warning'}
                    label={say(isEarned ? 'check.earned' : 'check.unearned', { player })}
                    onPress={() => judge({ from, to: 4, earned: !isEarned })}
                />
                {pitchers.length > 1 && (
                    <Chip
                        label={say('check.chargedTo', { player, pitcher: nameIn(state, pitcherId) })}
                        onPress={() => judge({ from, to: 4, chargedTo: nextPitcher })}
                    />
                )}
            </Fragment>
        );
    };

    const renderSteal = (move: RunnerMove): ReactElement | null => {
        const { from, to } = move;
        if (from === 0 || (play.kind === 'result' && play.result !== 'strikeout' && play.result !== 'walk')) return null;
        const player = nameIn(state, state.bases[from]?.playerId);
        const kind = play.kind === 'running' && play.play;
        if (to === 'out') {
            const caught = move.caught ?? kind === 'caught_stealing';
            return (
                <Chip
                    key={from}
                    label={say('check.caught', { player })}
                    isOn={caught}
                    onPress={() => judge({ ...move, caught: !caught })}
                />
            );
        }
        const steals = move.steals ?? Number(kind === 'steal');
        const next = (steals + 1) % (to - from + 1);
        return <Chip key={from} label={say('check.steals', { player, steals })} onPress={() => judge({ ...move, steals: next })} />;
    };

    const renderResult = (result: ResultBody): ReactElement => {
        const rbi = (told?.kind === 'result' && told.rbi) || 0;
        const isFly = result.result === 'sacrifice_fly' || result.result === 'fly_out';
        return (
            <>
                {runs.length > 0 && (
                    <Chip
                        label={say('check.rbi', { rbi })}
                        onPress={() => onChange({ ...result, rbi: rbi === 0 ? runs.length : rbi - 1 })}
                    />
                )}
                {runs.length > 0 && isFly && (
                    <Chip
                        label={say('result.sacrifice_fly')}
                        isOn={result.result === 'sacrifice_fly'}
                        onPress={() => onChange({ ...result, result: result.result === 'fly_out' ? 'sacrifice_fly' : 'fly_out' })}
                    />
                )}
            </>
        );
    };

    return (
        <>
            <Wrap>
                {play.kind === 'result' && renderResult(play)}
                {runs.map(renderRun)}
                {moves.map(renderSteal)}
                {errors.map((position, index) => (
                    <Chip
                        key={index}
                        tone="danger"
                        label={say('check.error', {
                            position: position ? t(`players.position.${position}`) : say('check.unknownFielder'),
                        })}
                        onPress={() => onChange({ ...play, errors: errors.filter((_, other) => other !== index) })}
                    />
                ))}
                <Chip tone="quiet" label={say('check.addError')} onPress={onAddError} />
            </Wrap>
            {play.kind === 'result' && play.ball && !play.result.endsWith('_out') && (
                <Wrap>
                    {PATHS.map((path) => (
                        <Chip
                            key={path}
                            label={say(`check.path.${path}`)}
                            isOn={play.ball?.path === path}
                            onPress={() =>
                                onChange({ ...play, ball: { ...play.ball, path: play.ball?.path === path ? undefined : path } })
                            }
                        />
                    ))}
                </Wrap>
            )}
        </>
    );
}
