import type { ReactElement } from 'react';
import { Label } from '@/components/common';
import type { RuleSet } from '@/domain';
import type { Competition } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Choice } from '../parts';

const LENGTHS = [5, 6, 7, 9];

function rulesText({ maxInnings, tieBreak, mercy }: RuleSet): string {
    const length = maxInnings ? say('rules.maxInnings', { innings: maxInnings }) : say('rules.noLimit');
    const placed = tieBreak ? [say('rules.tieBreak', { inning: tieBreak.fromInning })] : [];
    return [length, ...placed, ...mercy.map((rule) => say('rules.mercy', rule))].join(' ');
}

interface CompetitionChoiceProps {
    options: Competition[];
    value: Competition | undefined;
    rules: RuleSet;
    onChange: (competition: Competition) => void;
}

export function CompetitionChoice({ rules, ...choice }: CompetitionChoiceProps): ReactElement {
    return (
        <>
            <Choice title={say('setUp.competition')} labelOf={(each) => say(`competition.${each}`)} {...choice} />
            <Label size={13} muted>
                {rulesText(rules)}
            </Label>
        </>
    );
}

export function InningsChoice(choice: { value: number; onChange: (innings: number) => void }): ReactElement {
    return <Choice title={say('setUp.innings')} options={LENGTHS} labelOf={String} {...choice} />;
}
