import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Screen, TabStrip, TopBar } from '@/components/common';
import { Columns, PillStrip, RolePills } from '@/components/statLines';
import { findClub, RANKED_LEAGUES, STAT_ROLES, TITLES, type LeaderStat, type StatRole } from '@/domain';
import { useFreshFigures, useIsTablet } from '@/hooks';
import { t } from '@/locales';
import { useAppSelector, type LeadersQuery } from '@/state';
import { space } from '@/styles';
import Board from './Board';
import { useLeaders } from './useLeaders';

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
    const isTablet = useIsTablet();
    const query = useChoices();
    const { table } = useLeaders(query);
    useFreshFigures();
    // The seasons stay while another table loads.
    const [seasons, setSeasons] = useState<number[]>([]);
    if (table && table.seasons !== seasons) setSeasons(table.seasons);
    // The address names one role's title, and the other role keeps its last.
    const [earlier, setEarlier] = useState<Record<StatRole, LeaderStat>>({ batting: 'avg', pitching: 'era' });
    const stats = { ...earlier, [query.role]: query.stat };

    const choose = (role: StatRole, stat = stats[role]): void => {
        setEarlier(stats);
        router.setParams({ role, stat });
    };
    const renderBoard = (role: StatRole): ReactElement => (
        <Board key={role} query={{ ...query, role, stat: stats[role] }} onChoose={(stat) => choose(role, stat)} />
    );

    return (
        <Screen>
            <TopBar
                title={t('leaders.title')}
                right={<IconButton icon="search" label={t('search.title')} onPress={() => router.navigate('/search')} />}
            />
            <TabStrip
                tabs={RANKED_LEAGUES.map((key) => ({ key, label: t(`leaders.leagues.${key}`) }))}
                value={query.league}
                onChange={(league) => router.setParams({ league })}
            />
            <ScrollView testID="leaders" tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}>
                <View style={styles.choices}>
                    {seasons.length > 0 && (
                        <PillStrip
                            label={t('playerPage.season')}
                            options={seasons.map((value) => ({ value, label: String(value) }))}
                            value={query.season ?? seasons[0] ?? 0}
                            onChange={(season) => router.setParams({ season })}
                        />
                    )}
                    {!isTablet && <RolePills roles={STAT_ROLES} value={query.role} onChange={choose} />}
                </View>
                {isTablet ? <Columns left={renderBoard('batting')} right={renderBoard('pitching')} /> : renderBoard(query.role)}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, padding: space.tight, paddingTop: space.xs, gap: 2 },
    choices: { flexDirection: 'row', columnGap: space.lg },
});
