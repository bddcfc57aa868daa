import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import type { BySide, Team } from '@/domain';
import { names, scoreText } from '@/locales';

/** Both teams' names together. */
const MOST_CHARACTERS = 8;

interface ScoreTagProps {
    score: BySide<number>;
    teams: Team[];
}

/** 神3-2オ or 日本 3-2 台湾, and by the badges' letters where the names are too long. */
export default function ScoreTag({ score, teams: [away, home] }: ScoreTagProps): ReactElement | null {
    if (!away || !home) return null;
    const [left, right] = names.sides;
    const teams = { away, home };
    const byLetters = `${teams[left].letter} ${score[left]}–${score[right]} ${teams[right].letter}`;
    const isBrief = [away, home].map((team) => names.mark(team) ?? names.team(team)).join('').length <= MOST_CHARACTERS;
    return (
        <Tag tone="warning" size={12}>
            {isBrief ? scoreText(teams, score) : byLetters}
        </Tag>
    );
}
