import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import type { Counts, Team } from '@/domain';
import { dates, names, t } from '@/locales';
import DecisionTag from './DecisionTag';

interface GameHeadingProps {
    date: string | undefined;
    opponent: Team | undefined;
    counts: Counts;
    isAway?: boolean;
    color?: string;
}

/** Heads a row in a table of a player's games: whom he played and when, and a pitcher's decision. */
export default function GameHeading({ date, opponent, counts, isAway, color }: GameHeadingProps): ReactElement {
    const day = date && dates.shortDay(date);
    const team = opponent && names.team(opponent);
    return (
        <>
            {opponent && <TeamBadge team={opponent} />}
            <Label
                size={13}
                color={color}
                aria-label={`${day} ${isAway ? t('figures.awayAt', { team }) : team}`}
                style={styles.date}
            >
                {day}
                {isAway && <Label size={11} muted>{`\u00a0${t('figures.awayMark')}`}</Label>}
            </Label>
            <DecisionTag counts={counts} />
        </>
    );
}

const styles = StyleSheet.create({
    date: { flexShrink: 1, marginLeft: 2 },
});
