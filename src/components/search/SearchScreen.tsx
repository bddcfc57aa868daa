import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, NotLoaded, Placeholder, Screen, TopBar } from '@/components/common';
import { PlayerRow, readingOf } from '@/components/players';
import { LONGEST_SEARCH, type PlayerSearch } from '@/domain';
import { t } from '@/locales';
import { useSearchPlayersQuery } from '@/state';
import { centredUpTo, radius, space } from '@/styles';
import Footnote from '../common/Footnote';

const Found = memo(function Found({ players, teams, lastSeasons, hasMore }: PlayerSearch): ReactElement {
    if (players.length === 0) return <Placeholder icon="search" title={t('search.none')} detail={t('search.hint')} />;
    return (
        <>
            {players.map((player) => (
                <PlayerRow
                    key={player.id}
                    player={player}
                    team={teams.find(({ id }) => id === player.teamId)}
                    reading={readingOf(player)}
                    facts={[
                        player.number !== null && `#${player.number}`,
                        player.position && t(`players.positionName.${player.position}`),
                        t('search.lastSeason', { season: lastSeasons[player.id] }),
                    ]}
                    right={<Icon name="chevronRight" size={18} />}
                />
            ))}
            {hasMore && <Footnote>{t('search.more')}</Footnote>}
        </>
    );
});

export default function SearchScreen(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const [typed, setTyped] = useState('');
    const query = typed.trim();
    // `data`, so that the last names stay while the next letter's load. Names spoil no game, whatever the delay.
    const { data, error, refetch } = useSearchPlayersQuery(query || skipToken);

    const renderResult = (): ReactElement => {
        if (!query) {
            const action = { label: t('leaders.title'), onPress: () => router.push('/leaders') };
            return <Placeholder icon="search" detail={t('search.hint')} action={action} />;
        }
        return data && !error ? <Found {...data} /> : <NotLoaded error={error} onRetry={refetch} />;
    };

    return (
        <Screen>
            <TopBar title={t('search.title')} />
            <View style={[styles.column, styles.field]}>
                <TextInput
                    testID="player-search"
                    mode="outlined"
                    outlineStyle={styles.outline}
                    aria-label={t('search.field')}
                    placeholder={t('search.field')}
                    defaultValue=""
                    onChangeText={setTyped}
                    maxLength={LONGEST_SEARCH}
                    autoFocus
                    autoCapitalize="none"
                    spellCheck={false}
                    clearButtonMode="while-editing"
                    enterKeyHint="search"
                />
            </View>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                automaticallyAdjustKeyboardInsets
                contentContainerStyle={[styles.column, { paddingBottom: bottom + space.xl }]}
            >
                {renderResult()}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    column: { ...centredUpTo(640), paddingHorizontal: space.xl },
    field: { paddingVertical: space.lg },
    outline: { borderRadius: radius.card },
});
