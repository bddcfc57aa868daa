import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TeamBadge } from '@/components/common';
import { CLUB_LEAGUES, CLUBS, type Team } from '@/domain';
import { names, t } from '@/locales';
import { favoriteChosen, pinChosen, useAppDispatch, useAppSelector } from '@/state';
import { space, useAppTheme } from '@/styles';
import MenuPage from './MenuPage';
import MenuRow from './MenuRow';
import MenuSection from './MenuSection';
import SwitchRow from './SwitchRow';

export default function FavoriteScreen(): ReactElement {
    const { palette } = useAppTheme();
    const dispatch = useAppDispatch();
    const { favoriteTeamId, pinFavorite } = useAppSelector((state) => state.preferences);

    const renderChoice = (club?: Team): ReactElement => {
        const teamId = club?.id ?? null;
        return (
            <MenuRow
                key={teamId}
                role="radio"
                aria-checked={teamId === favoriteTeamId}
                testID={`team-${teamId ?? 'none'}`}
                title={club ? names.fullTeam(club) : t('menu.noFavorite')}
                left={club && <TeamBadge team={club} />}
                right={teamId === favoriteTeamId && <Icon name="check" color={palette.accent} />}
                onPress={() => dispatch(favoriteChosen(teamId))}
            />
        );
    };

    return (
        <MenuPage title={t('menu.favorite')}>
            <MenuSection>
                <SwitchRow
                    title={t('menu.pin')}
                    detail={t('menu.pinDetail')}
                    value={pinFavorite}
                    onChange={(isOn) => dispatch(pinChosen(isOn))}
                />
            </MenuSection>
            <View role="radiogroup" aria-label={t('menu.favorite')} style={styles.choices}>
                <MenuSection>{renderChoice()}</MenuSection>
                {CLUB_LEAGUES.map((league) => (
                    <MenuSection key={league} title={t(`common.league.${league}`)}>
                        {CLUBS.filter((club) => club.league === league).map((club) => renderChoice(club))}
                    </MenuSection>
                ))}
            </View>
        </MenuPage>
    );
}

const styles = StyleSheet.create({
    choices: { gap: space.xl },
});
