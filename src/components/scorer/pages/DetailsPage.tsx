import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { findClub, RULE_SETS, SIDES, type BySide, type HeadedRecord, type RuleSet, type Side, type Team } from '@/domain';
import {
    COMPETITION_NAMES,
    COMPETITIONS,
    tidyText,
    withInnings,
    withSidesSwapped,
    withTeamName,
    type Competition,
} from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import PlaceFields, { withPlace, type Place } from '../desk/PlaceFields';
import { CompetitionChoice, InningsChoice } from '../desk/RuleFields';
import { Key, KeyList, TextField, useUnsaved } from '../parts';
import { useBook } from '../play/useBook';
import { useFinish } from './useFinish';

export default function DetailsPage(): ReactElement {
    const { record } = useBook();
    const { amend } = useFinish();
    const { header } = record;
    const [typed, setTyped] = useState<Partial<BySide<string>>>({});
    const [place, setPlace] = useState<Place>({});
    const [rules, setRules] = useState(header.rules);
    useUnsaved(Object.keys({ ...typed, ...place }).length > 0);
    const competitions = COMPETITION_NAMES.filter((each) => COMPETITIONS[each].genre === header.genre);
    const rulesOf = (competition: Competition): RuleSet => withInnings(RULE_SETS[competition], rules.innings);
    const teamOf = (side: Side): Team => {
        const name = tidyText(typed[side] ?? '');
        return name ? withTeamName(header[side], name) : header[side];
    };
    const edited = (): HeadedRecord => ({
        ...record,
        header: { ...withPlace(header, place), rules, away: teamOf('away'), home: teamOf('home') },
    });
    return (
        <>
            {SIDES.map((side) => (
                <TextField
                    key={side}
                    title={say(`side.${side}`)}
                    readOnly={findClub(header[side].clubId ?? header[side].id) !== undefined}
                    value={typed[side] ?? names.fullTeam(header[side])}
                    onChangeText={(name) => setTyped({ ...typed, [side]: name })}
                />
            ))}
            <PlaceFields header={header} typed={place} onChange={setPlace} />
            <CompetitionChoice
                options={competitions}
                value={competitions.find((each) => isEqual(rulesOf(each), rules))}
                rules={rules}
                onChange={(each) => setRules(rulesOf(each))}
            />
            <InningsChoice value={rules.innings} onChange={(innings) => setRules(withInnings(rules, innings))} />
            <KeyList>
                <Key tone="main" label={say('save')} onPress={() => amend(edited())} />
                <Key label={say('setUp.swap')} onPress={() => amend(withSidesSwapped(edited()))} />
            </KeyList>
        </>
    );
}
