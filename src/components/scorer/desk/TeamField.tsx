import type { ReactElement } from 'react';
import type { Team } from '@/domain';
import { teamsMatching } from '@/domain/scoring';
import { names } from '@/locales';
import { Chip, TextField, Wrap } from '../parts';

const MOST_OFFERED = 12;

interface TeamFieldProps {
    title: string;
    known: Team[];
    typed: string;
    fault: string | false;
    onChange: (typed: string) => void;
}

/** A team's name, with the known teams that it could be. */
export default function TeamField({ title, known, typed, fault, onChange }: TeamFieldProps): ReactElement {
    const offered = teamsMatching(known, typed).slice(0, MOST_OFFERED);
    return (
        <>
            <TextField title={title} fault={fault} value={typed} onChangeText={onChange} autoCapitalize="words" />
            {offered.length > 0 && (
                <Wrap>
                    {offered.map((team) => (
                        <Chip
                            key={team.id}
                            label={names.team(team)}
                            isOn={typed === names.fullTeam(team)}
                            onPress={() => onChange(names.fullTeam(team))}
                        />
                    ))}
                </Wrap>
            )}
        </>
    );
}
