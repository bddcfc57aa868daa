import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel, Sheet } from '@/components/common';
import { isUpcoming, type DayHistory, type Team, type TeamSummary } from '@/domain';
import { useIsTablet } from '@/hooks';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { standingOf, type CardData } from '../cardData';
import FormLines from './FormLines';
import PinnedGame from './PinnedGame';
import PinnedHeading from './PinnedHeading';
import RestDay from './RestDay';
import StandingsTable from './StandingsTable';

interface PinnedTeamProps {
    club: Team;
    date: string;
    /** None on a day off. */
    card?: CardData;
    history?: DayHistory;
    summary?: TeamSummary;
}

export default function PinnedTeam({ club, date, card, history, summary }: PinnedTeamProps): ReactElement {
    const { palette } = useAppTheme();
    const isTablet = useIsTablet();
    const [isTableOpen, setIsTableOpen] = useState(false);
    const standing = standingOf(history, club.id);
    const league = t(club.league === 'pro_central' ? 'common.league.pro_central' : 'common.league.pro_pacific');
    const table = history && standing && <StandingsTable club={club} date={date} standings={history.standings} />;

    return (
        <View style={styles.row}>
            <Panel testID="pinned" style={[styles.card, { borderColor: palette.emphasis }]}>
                <PinnedHeading club={club} standing={standing} onOpenTable={() => setIsTableOpen(true)} />
                {card ? <PinnedGame club={club} card={card} summary={summary} /> : <RestDay club={club} standing={standing} />}
                <FormLines
                    club={club}
                    summary={summary}
                    showsPrevious={!card || isUpcoming(card.game)}
                    showsNext={!card || !isUpcoming(card.game)}
                />
            </Panel>
            {isTablet && card && table && (
                <Panel style={styles.beside}>
                    <Eyebrow>{league}</Eyebrow>
                    {table}
                </Panel>
            )}
            {isTableOpen && (
                <Sheet
                    fitsContent
                    label={league}
                    header={
                        <Label size={17} weight="semibold">
                            {league}
                        </Label>
                    }
                    onClose={() => setIsTableOpen(false)}
                >
                    {table}
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.lg },
    card: { flex: 1, borderWidth: 1.5, paddingVertical: 0, paddingHorizontal: space.lg - 1.5 },
    beside: { flex: 1 },
});
