import type { ReactElement } from 'react';
import { Label } from '@/components/common';
import { isNotifOn, NOTIF_GROUPS, type NotifGroup } from '@/domain';
import { t } from '@/locales';
import { notifChosen, useAppDispatch, useAppSelector } from '@/state';
import MenuPage from './MenuPage';
import MenuSection from './MenuSection';
import PermissionNotice from './PermissionNotice';
import SwitchRow from './SwitchRow';

const GROUPS = Object.keys(NOTIF_GROUPS) as NotifGroup[];

export default function NotificationsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { notif, favoriteTeamId } = useAppSelector((state) => state.preferences);
    return (
        <MenuPage title={t('menu.notifications')}>
            <PermissionNotice />
            <Label size={13} muted>
                {t('alerts.whileOpen')}
            </Label>
            {GROUPS.map((group) => {
                const disabled = group === 'fav' && !favoriteTeamId;
                return (
                    <MenuSection key={group} title={t(disabled ? 'alerts.needsFavorite' : `alerts.groups.${group}`)}>
                        {NOTIF_GROUPS[group].map((key) => (
                            <SwitchRow
                                key={key}
                                title={t(`alerts.items.${key}`)}
                                disabled={disabled}
                                value={!disabled && isNotifOn(notif, key)}
                                onChange={(isOn) => dispatch(notifChosen({ key, isOn }))}
                            />
                        ))}
                    </MenuSection>
                );
            })}
        </MenuPage>
    );
}
