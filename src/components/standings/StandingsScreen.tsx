import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Eyebrow, Icon, Label, NotLoaded, Panel, Placeholder, Screen, StaleNotice, Tappable, TopBar } from '@/components/common';
import { climaxPlaces, CLUB_LEAGUES, findClub, isDate, type DayHistory, type League, type StandingsTrend } from '@/domain';
import { useIsTablet, useLiveDocument, useToday } from '@/hooks';
import { dates, t } from '@/locales';
import { standingsResource, trendResource, useAppSelector } from '@/state';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import RaceGraph from './RaceGraph';
import StandingsTable from './StandingsTable';

const PADDING = space.tight;

interface LeaguePanelProps {
    league: League;
    history: DayHistory;
    trend?: StandingsTrend;
    favoriteId: string | null;
    width: number;
}

const LeaguePanel = memo(function LeaguePanel({ league, history, trend, favoriteId, width }: LeaguePanelProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const rows = history.standings.filter((row) => row.league === league);
    const places = climaxPlaces(history.season ?? 0, league);
    const inner = width - 2 * PADDING;
    const notes = [places > 0 && t('standings.climaxLine', { places }), rows[0]?.gamesLeft === null && t('standings.partial')];
    return (
        <Panel testID={`standings-${league}`} style={[styles.panel, { width }]}>
            <StandingsTable league={league} history={history} chosenId={favoriteId} width={inner / fontScale} />
            <Label size={11} muted style={styles.inset}>
                {notes.filter(Boolean).join('\n')}
            </Label>
            {trend && trend.dates.length > 1 && (
                <>
                    <Eyebrow style={[styles.inset, styles.graphTitle]}>{t('standings.graph')}</Eyebrow>
                    <RaceGraph trend={trend} teamIds={rows.map(({ teamId }) => teamId)} chosenId={favoriteId} width={inner} />
                </>
            )}
            <Tappable
                role="link"
                onPress={() => router.navigate({ pathname: '/leaders', params: { league, season: history.season } })}
                style={[styles.leaders, { borderTopColor: colors.outlineVariant }]}
            >
                <Label size={13} weight="semibold" color={palette.accent}>
                    {t('leaders.title')}
                </Label>
                <Icon name="chevronRight" size={14} color={palette.accent} />
            </Tappable>
        </Panel>
    );
});

/** Both leagues as of `?date=`, or of today, with the favorite's first. */
export default function StandingsScreen(): ReactElement {
    const params = useLocalSearchParams<{ date?: string }>();
    const today = useToday();
    const date = isDate(params.date) ? params.date : today;
    const isCovered = !useIsFocused();
    const standings = useLiveDocument(standingsResource(date), isCovered);
    const trend = useLiveDocument(trendResource(date), isCovered).document;
    const favoriteId = useAppSelector(({ preferences }) => preferences.favoriteTeamId);
    const insets = useSafeAreaInsets();
    const pageWidth = useWindowDimensions().width - insets.left - insets.right - 2 * PADDING;
    const width = useIsTablet() ? Math.floor((pageWidth - PADDING) / 2) : pageWidth;

    const renderPage = (history: DayHistory): ReactElement => {
        if (history.season === null) return <Placeholder title={t('standings.empty')} />;
        const isFinal = history.standings.every(({ gamesLeft }) => gamesLeft === 0);
        const leagues = findClub(favoriteId)?.league === 'pro_pacific' ? [...CLUB_LEAGUES].reverse() : CLUB_LEAGUES;
        return (
            <ScrollView tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + PADDING }]}>
                <StaleNotice {...standings} />
                <View style={styles.dateline}>
                    <Label size={13} weight="bold">
                        {t('standings.ofSeason', { season: history.season })}
                    </Label>
                    <Footnote>
                        {isFinal
                            ? t('standings.final')
                            : t('standings.asOf', { day: dates.shortDay(date, String(history.season)) })}
                    </Footnote>
                </View>
                <View style={styles.leagues}>
                    {leagues.map((league) => (
                        <LeaguePanel
                            key={league}
                            league={league}
                            history={history}
                            trend={trend}
                            favoriteId={favoriteId}
                            width={width}
                        />
                    ))}
                </View>
            </ScrollView>
        );
    };

    return (
        <Screen>
            <TopBar title={t('standings.title')} />
            {standings.document ? (
                renderPage(standings.document)
            ) : (
                <NotLoaded error={standings.error} onRetry={standings.refresh} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { padding: PADDING, gap: space.md },
    dateline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        paddingHorizontal: space.xs,
    },
    leagues: { flexDirection: 'row', flexWrap: 'wrap', gap: PADDING },
    panel: { padding: PADDING, paddingBottom: 0, gap: space.xs },
    inset: { paddingHorizontal: space.xs },
    leaders: { ...TAP_ROW, justifyContent: 'space-between', paddingHorizontal: space.xs, borderTopWidth: 1 },
    graphTitle: { marginTop: space.lg },
});
