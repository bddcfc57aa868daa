import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import type { BySide, Team } from '@/domain';
import { names, scoreText } from '@/locales';

interface ScoreTagProps {
    score: BySide<number>;
    teams: Team[];
}

/** 神3-2オ, or by the badges' letters where a team has no such mark. */
export default function ScoreTag({ score, teams: [away, home] }: ScoreTagProps): ReactElement | null {
    if (!away || !home) return null;
    const [left, right] = names.sides;
    const teams = { away, home };
    const byLetters = `${teams[left].letter} ${score[left]}–${score[right]} ${teams[right].letter}`;
    return (
        <Tag tone="warning" size={12}>
            {names.mark(away) && names.mark(home) ? scoreText(teams, score) : byLetters}
        </Tag>
    );
}
