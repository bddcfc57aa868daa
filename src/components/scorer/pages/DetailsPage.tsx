import { useState, type ReactElement } from 'react';
import { findClub, SIDES, type BySide, type HeadedRecord, type Side, type Team } from '@/domain';
import { tidyText, withSidesSwapped, withTeamName } from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import PlaceFields, { withPlace, type Place } from '../desk/PlaceFields';
import { Key, KeyList, TextField } from '../parts';
import { useBook } from '../play/useBook';
import { useFinish } from './useFinish';

export default function DetailsPage(): ReactElement {
    const { record } = useBook();
    const { amend } = useFinish();
    const { header } = record;
    const [typed, setTyped] = useState<Partial<BySide<string>>>({});
    const [place, setPlace] = useState<Place>({});
    const teamOf = (side: Side): Team => {
        const name = tidyText(typed[side] ?? '');
        return name ? withTeamName(header[side], name) : header[side];
    };
    const edited = (): HeadedRecord => ({
        ...record,
        header: { ...withPlace(header, place), away: teamOf('away'), home: teamOf('home') },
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
            <KeyList>
                <Key tone="main" label={say('save')} onPress={() => amend(edited())} />
                <Key label={say('setUp.swap')} onPress={() => amend(withSidesSwapped(edited()))} />
            </KeyList>
        </>
    );
}
