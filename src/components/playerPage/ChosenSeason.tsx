import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeasonFigures, StreakTag } from '@/components/players';
import { Footnote, Section } from '@/components/statLines';
import { isNotableStreak, streakOf, type PlayerPage, type SeasonRow, type StatRole } from '@/domain';
import { dates, t } from '@/locales';
import { chosenRows } from './pageFigures';

interface ChosenSeasonProps {
    page: PlayerPage;
    role: StatRole;
    /** Takes the place of the stored line while a game of today adds to it. */
    live?: SeasonRow;
}

export default function ChosenSeason({ page, role, live }: ChosenSeasonProps): ReactElement {
    const rows = chosenRows(page, role);
    const line = live ?? rows.at(-1);
    if (!line) {
        return (
            <Section title={t('figures.phase.regular')}>
                <Footnote>{t(page.competition ? `playerPage.noLine.${role}` : 'figures.none')}</Footnote>
            </Section>
        );
    }
    const teams = page.teams.filter(({ id }) => [line, ...rows].some(({ teamId }) => teamId === id));
    const latestTeamId = rows.findLast(({ teamId }) => teamId)?.teamId ?? line.teamId;
    // A total over two leagues is in the table of neither.
    const isOfOneLeague = new Set(teams.map(({ league }) => league)).size === 1;
    const isCurrent = !page.todayGameId && line.competition === page.seasons[0]?.competition && !line.partial && !line.statedOn;
    const streak = streakOf(
        role,
        page.games.filter((game) => game.role === role)
    );
    return (
        <SeasonFigures
            title={t(`figures.phase.${line.phase}`)}
            playerId={page.player.id}
            {...{ role, line }}
            setting={line}
            status="ready"
            team={isOfOneLeague ? teams.find(({ id }) => id === latestTeamId) : undefined}
            isInFull
        >
            {isCurrent && isNotableStreak(role, streak) && (
                <View style={styles.streak}>
                    <StreakTag role={role} streak={streak} />
                </View>
            )}
            {line.statedOn && <Footnote>{t('playerPage.statedOn', { date: dates.shortDay(line.statedOn) })}</Footnote>}
        </SeasonFigures>
    );
}

const styles = StyleSheet.create({
    streak: { flexDirection: 'row' },
});
