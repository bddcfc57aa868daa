import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconButton, NotLoaded, Screen, TopBar } from '@/components/common';
import type { PlayerPage } from '@/domain';
import { useFreshFigures, useSavedCopy } from '@/hooks';
import { names, t } from '@/locales';
import { playerPath, usePlayerPageQuery } from '@/state';
import { rolesIn } from './pageFigures';
import PlayerFigures from './PlayerFigures';
import Profile from './Profile';

export default function PlayerScreen(): ReactElement {
    const { id, competition, role } = useLocalSearchParams<{ id: string; competition?: string; role?: string }>();
    const { currentData, error, refetch } = usePlayerPageQuery({ id, competition }, { refetchOnMountOrArgChange: true });
    useFreshFigures();
    const page = useSavedCopy(playerPath(id, competition), currentData);
    // While another season loads, the one on screen stays.
    const [last, setLast] = useState<PlayerPage>();
    if (page && page !== last) setLast(page);
    const shown = page ?? (last?.player.id === id && !error ? last : undefined);
    const roles = shown ? rolesIn(shown) : [];

    return (
        <Screen>
            <TopBar
                title={shown ? names.fullPlayer(shown.player) : t('playerPage.title')}
                right={<IconButton icon="search" label={t('search.title')} onPress={() => router.navigate('/search')} />}
            />
            {shown ? (
                <PlayerFigures
                    page={shown}
                    roles={roles}
                    role={roles.find((each) => each === role) ?? roles[0] ?? 'batting'}
                    isStale={Boolean(error)}
                    header={<Profile page={shown} />}
                />
            ) : (
                <NotLoaded error={error} onRetry={refetch} />
            )}
        </Screen>
    );
}
