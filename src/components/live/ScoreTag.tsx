import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import { SIDES, type BySide, type Team } from '@/domain';
import { names } from '@/locales';

interface ScoreTagProps {
    score: BySide<number>;
    teams: Team[];
}

export default function ScoreTag({ score, teams }: ScoreTagProps): ReactElement {
    const [left, right] = names.sides;
    const letters = { away: teams[SIDES.indexOf('away')]?.letter, home: teams[SIDES.indexOf('home')]?.letter };
    return <Tag tone="warning" size={12}>{`${letters[left]} ${score[left]}–${score[right]} ${letters[right]}`}</Tag>;
}
