import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeasonFigures, StreakTag } from '@/components/players';
import { PageLink, Section } from '@/components/statLines';
import { isNotableStreak, rankedLeagueOf, streakOf, type PlayerPage, type SeasonRow, type StatRole } from '@/domain';
import { dates, t } from '@/locales';
import { space } from '@/styles';
import Footnote from '../common/Footnote';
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
            <Section title={t(`players.role.${role}`)}>
                <Footnote>{t(page.competition ? `playerPage.noLine.${role}` : 'figures.none')}</Footnote>
            </Section>
        );
    }
    const teams = page.teams.filter(({ id }) => [line, ...rows].some(({ teamId }) => teamId === id));
    const latestTeamId = line.teamId ?? rows.findLast(({ teamId }) => teamId)?.teamId;
    // A total over two leagues is in the table of neither.
    const isOfOneLeague = new Set(teams.map(({ league }) => league)).size === 1;
    const team = isOfOneLeague ? teams.find(({ id }) => id === latestTeamId) : undefined;
    const league = rankedLeagueOf(line, team);
    const isCurrent = !page.todayGameId && line.competition === page.seasons[0]?.competition && !line.partial && !line.statedOn;
    const streak = streakOf(
        role,
        page.games.filter((game) => game.role === role)
    );
    const hasStreak = isCurrent && isNotableStreak(role, streak);
    return (
        <SeasonFigures
            title={[line.season, line.isFarm && t('common.farm'), t(`figures.phase.${line.phase}`)].filter(Boolean).join(' ')}
            playerId={page.player.id}
            {...{ role, line }}
            setting={line}
            status="ready"
            team={team}
            aside={
                league && (
                    <View style={styles.link}>
                        <PageLink
                            onPress={() => router.push({ pathname: '/leaders', params: { league, season: line.season, role } })}
                        >
                            {t('playerPage.leaders')}
                        </PageLink>
                    </View>
                )
            }
            isInFull
        >
            {hasStreak && (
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
    link: { marginVertical: -space.lg },
});
