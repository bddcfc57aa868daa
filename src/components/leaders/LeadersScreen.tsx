import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FilterPills, IconButton, Notice, NotLoaded, Screen, TopBar } from '@/components/common';
import { termsOf } from '@/components/statLines';
import { findClub, RANKED_LEAGUES, STAT_ROLES, TITLES } from '@/domain';
import { useFreshFigures, useSavedCopy } from '@/hooks';
import { t } from '@/locales';
import { leadersPath, useAppSelector, useLeadersQuery, type LeadersQuery } from '@/state';
import { space } from '@/styles';
import LeaderTable from './LeaderTable';

/** What the address asks for. Whatever it leaves out or gets wrong is the usual choice: at first, the league of the fan's club. */
function useChoices(): LeadersQuery {
    const params = useLocalSearchParams<Partial<Record<keyof LeadersQuery, string>>>();
    const ownLeague = useAppSelector(({ preferences }) => findClub(preferences.favoriteTeamId)?.league);
    const role = params.role === 'pitching' ? 'pitching' : 'batting';
    return {
        league: RANKED_LEAGUES.find((each) => each === (params.league ?? ownLeague)) ?? 'pro_central',
        role,
        stat: TITLES[role].find((each) => each === params.stat) ?? TITLES[role][0],
        season: /^\d{4}$/.test(params.season ?? '') ? Number(params.season) : undefined,
    };
}

export default function LeadersScreen(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const query = useChoices();
    const { league, role, stat } = query;
    const { currentData, error, refetch } = useLeadersQuery(query);
    useFreshFigures();
    const table = useSavedCopy(leadersPath(query), currentData);
    // The seasons stay while another table loads.
    const [seasons, setSeasons] = useState<number[]>([]);
    if (table && table.seasons !== seasons) setSeasons(table.seasons);
    const terms = termsOf(role);

    return (
        <Screen>
            <TopBar
                title={t('leaders.title')}
                right={<IconButton icon="search" label={t('search.title')} onPress={() => router.navigate('/search')} />}
            />
            <ScrollView testID="leaders" tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}>
                <View>
                    <View style={styles.choices}>
                        <FilterPills
                            label={t('leaders.league')}
                            options={RANKED_LEAGUES.map((value) => ({ value, label: t(`leaders.leagues.${value}`) }))}
                            value={league}
                            onChange={(value) => router.setParams({ league: value })}
                        />
                        {seasons.length > 0 && (
                            <FilterPills
                                label={t('playerPage.season')}
                                options={seasons.map((value) => ({ value, label: String(value) }))}
                                value={query.season ?? seasons[0] ?? 0}
                                onChange={(value) => router.setParams({ season: value })}
                            />
                        )}
                    </View>
                    <View style={styles.choices}>
                        <FilterPills
                            label={t('players.role.label')}
                            options={STAT_ROLES.map((value) => ({ value, label: t(`players.role.${value}`) }))}
                            value={role}
                            onChange={(value) => router.setParams({ role: value, stat: TITLES[value][0] })}
                        />
                        <FilterPills
                            label={t('leaders.figure')}
                            options={TITLES[role].map((value) => ({ value, label: t(`leaders.titles.${value}`) }))}
                            value={stat}
                            onChange={(value) => router.setParams({ stat: value })}
                        />
                    </View>
                </View>
                {table && error && <Notice tone="warning">{t('playerPage.stale')}</Notice>}
                {table ? <LeaderTable table={table} title={terms[stat].name} /> : <NotLoaded error={error} onRetry={refetch} />}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 640,
        alignSelf: 'center',
        padding: space.tight,
        paddingTop: space.xs,
        gap: space.md,
    },
    choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
});
