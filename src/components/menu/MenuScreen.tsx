import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/common';
import { findClub } from '@/domain';
import { names, t } from '@/locales';
import { useAppSelector } from '@/state';
import MenuPage from './MenuPage';
import MenuRow from './MenuRow';
import MenuSection from './MenuSection';

const PAGES = [
    { page: 'favorite', icon: 'star' },
    { page: 'notifications', icon: 'bell' },
    { page: 'feedback', icon: 'message' },
    { page: 'account', icon: 'account' },
] as const;

export default function MenuScreen(): ReactElement {
    const club = useAppSelector((state) => findClub(state.preferences.favoriteTeamId));
    const favorite = club ? names.fullTeam(club) : t('menu.noFavorite');
    return (
        <MenuPage title={t('menu.title')} parent="/">
            <MenuSection>
                {PAGES.map(({ page, icon }) => (
                    <MenuRow
                        key={page}
                        title={t(`menu.${page}`)}
                        detail={page === 'favorite' ? favorite : undefined}
                        left={<Icon name={icon} />}
                        right={<Icon name="chevronRight" size={20} />}
                        onPress={() => router.navigate(`/menu/${page}`)}
                    />
                ))}
            </MenuSection>
            <MenuSection>
                <MenuRow
                    title={t('menu.score')}
                    detail={t('menu.scoreDetail')}
                    left={<Icon name="ball" />}
                    right={<Icon name="chevronRight" size={20} />}
                    onPress={() => router.navigate('/score')}
                />
            </MenuSection>
        </MenuPage>
    );
}
