import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { addDays, HAND_SCORED_PREFIX, RULE_SETS, SIDES, type Side, type Team } from '@/domain';
import {
    COMPETITION_NAMES,
    newHeader,
    newTeam,
    randomId,
    withInnings,
    startTimeOf,
    teamNamed,
    teamsFor,
    tidyText,
} from '@/domain/scoring';
import { useToday } from '@/hooks';
import { say } from '@/locales/scorerText';
import { desk, savedTeamsOf } from '@/state/scoring';
import { Choice, FormPage, Key, KeyRow, TextField } from '../parts';
import { useDesk } from '../useDesk';
import PlaceFields, { withPlace, type Place } from './PlaceFields';
import { CompetitionChoice, InningsChoice } from './RuleFields';
import TeamField from './TeamField';

export default function NewGameForm(): ReactElement {
    const state = useDesk();
    const { competition } = state;
    const today = useToday();
    const [form, setForm] = useState({ away: '', home: '', innings: 9, daysAhead: 0, time: '', isTried: false, isBusy: false });
    const [place, setPlace] = useState<Place>({});
    const edit = (change: Partial<typeof form>): void => setForm((old) => ({ ...old, ...change }));

    const saved = savedTeamsOf(state).map(({ team }) => team);
    const known = teamsFor(competition, saved);
    const rules = withInnings(RULE_SETS[competition], form.innings);
    const date = addDays(today, form.daysAhead);
    const startTime = startTimeOf(date, form.time);
    const identity = (side: Side): string => teamNamed(known, form[side])?.id ?? tidyText(form[side]);
    const faults = {
        away: !identity('away') && say('setUp.needsTeam'),
        home: !identity('home') ? say('setUp.needsTeam') : identity('home') === identity('away') && say('setUp.sameTeam'),
        time: startTime === undefined && say('setUp.wrongTime'),
    };

    const handleNext = async (): Promise<void> => {
        if (Object.values(faults).some(Boolean)) return edit({ isTried: true });
        edit({ isBusy: true });
        const teamOf = (side: Side, opponent?: Team): Team =>
            teamNamed(known, form[side]) ?? newTeam(tidyText(form[side]), competition, opponent);
        const away = teamOf('away', teamNamed(known, form.home));
        const header = { ...newHeader(competition, date, away, teamOf('home', away)), rules, startTime: startTime ?? null };
        const clubs = SIDES.map((side) => header[side]).filter((team) => known.includes(team) && !saved.includes(team));
        await Promise.all(clubs.map(({ id }) => desk.learnTeam(id)));
        const id = HAND_SCORED_PREFIX + randomId(10);
        desk.begin({ id, header: withPlace(header, place) });
        router.setParams({ game: id });
    };

    const footer = (
        <KeyRow>
            <Key tone="main" label={say('setUp.next')} disabled={form.isBusy} onPress={handleNext} />
        </KeyRow>
    );
    return (
        <FormPage title={say('desk.newGame')} footer={footer}>
            <CompetitionChoice
                options={COMPETITION_NAMES}
                value={competition}
                rules={rules}
                onChange={(each) => desk.choose({ competition: each })}
            />
            {SIDES.map((side) => (
                <TeamField
                    key={side}
                    title={say(`side.${side}`)}
                    known={known}
                    typed={form[side]}
                    fault={form.isTried && faults[side]}
                    onChange={(typed) => edit({ [side]: typed })}
                />
            ))}
            <Choice
                title={say('setUp.day')}
                options={[0, 1]}
                labelOf={(days) => say(days === 0 ? 'setUp.today' : 'setUp.tomorrow')}
                value={form.daysAhead}
                onChange={(daysAhead) => edit({ daysAhead })}
            />
            <TextField
                title={say('setUp.time')}
                fault={form.isTried && faults.time}
                value={form.time}
                onChangeText={(time) => edit({ time })}
                keyboardType="numbers-and-punctuation"
                placeholder="--:--"
            />
            <InningsChoice value={form.innings} onChange={(innings) => edit({ innings })} />
            <PlaceFields typed={place} onChange={setPlace} />
        </FormPage>
    );
}
