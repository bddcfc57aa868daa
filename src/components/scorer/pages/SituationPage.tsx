import { useState, type ReactElement } from 'react';
import { Label } from '@/components/common';
import { BASE_NAMES, BASES, battingSide, HALVES, SIDES, type Half } from '@/domain';
import { checkpointOf, situationOf } from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import { Choice, Key, KeyRow } from '../parts';
import { useBook } from '../play/useBook';
import { nameIn } from '../wording';
import Stepper from './Stepper';
import { useFinish } from './useFinish';

const NEW_HALF = { outs: 0, balls: 0, strikes: 0, runners: { first: null, second: null, third: null } };
const SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** For a wrong count, or after play that he missed. */
export default function SituationPage({ isCountOnly }: { isCountOnly?: boolean }): ReactElement {
    const { state } = useBook();
    const { enter } = useFinish();
    const [now, setNow] = useState(() => ({ ...situationOf(state), away: state.teams.away.runs, home: state.teams.home.runs }));
    const set = (change: Partial<typeof now>): void => setNow({ ...now, ...change });
    const moveTo = (inning: number, half: Half): void =>
        set({ inning, half, ...NEW_HALF, slot: state.teams[battingSide(half)].slot });
    const order = state.teams[battingSide(now.half)].order.map(({ playerId }) => playerId);
    const save = (
        <KeyRow>
            <Key
                tone="main"
                label={say('save')}
                onPress={() => enter([{ ...checkpointOf(now), awayScore: now.away, homeScore: now.home }])}
            />
        </KeyRow>
    );
    const count = (
        <>
            <Stepper name={say('situation.balls')} value={now.balls} range={[0, 3]} onChange={(balls) => set({ balls })} />
            <Stepper name={say('situation.strikes')} value={now.strikes} range={[0, 2]} onChange={(strikes) => set({ strikes })} />
            <Stepper name={say('situation.outs')} value={now.outs} range={[0, 2]} onChange={(outs) => set({ outs })} />
        </>
    );
    if (isCountOnly) {
        return (
            <>
                {count}
                {save}
            </>
        );
    }
    return (
        <>
            <Stepper
                name={say('situation.inning')}
                value={now.inning}
                range={[1, 99]}
                onChange={(inning) => moveTo(inning, now.half)}
            />
            <Choice
                title={say('situation.half')}
                options={HALVES}
                labelOf={(half) => say(`situation.${half}`)}
                value={now.half}
                onChange={(half) => half !== now.half && moveTo(now.inning, half)}
            />
            {count}
            {SIDES.map((side) => (
                <Stepper
                    key={side}
                    name={names.team(state.header[side])}
                    value={now[side]}
                    range={[0, 999]}
                    onChange={(runs) => set({ [side]: runs })}
                />
            ))}
            <Label size={13} muted>
                {say('situation.hint')}
            </Label>
            <Choice
                title={say('situation.batter')}
                options={SLOTS}
                labelOf={(slot) => nameIn(state, order[slot - 1])}
                value={now.slot}
                onChange={(slot) => set({ slot })}
            />
            {BASES.map((base) => {
                const field = BASE_NAMES[base - 1] as (typeof BASE_NAMES)[number];
                return (
                    <Choice
                        key={base}
                        title={say(`base.${base}`)}
                        options={[null, ...order]}
                        labelOf={(playerId) => (playerId ? nameIn(state, playerId) : say('situation.empty'))}
                        value={now.runners[field]}
                        onChange={(playerId) => set({ runners: { ...now.runners, [field]: playerId } })}
                    />
                );
            })}
            {save}
        </>
    );
}
