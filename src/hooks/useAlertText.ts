import { useCallback } from 'react';
import type { Alert, AlertScene } from '@/domain';
import { names, t } from '@/locales';
import type { PushMessage } from '@/services';

export function useAlertText(): (alert: Alert) => PushMessage {
    return useCallback(({ id, key, gameId, text, scene }) => {
        const describe = ({ teams, score, when, players }: AlertScene): string => {
            const [first, second] = names.sides;
            const between = score ? `${score[first]}–${score[second]}` : t('alerts.versus');
            return [
                `${names.team(teams[first])} ${between} ${names.team(teams[second])}`,
                when && t(`common.inning.${when.half}`, { inning: when.inning }),
                players.map(names.player).join(t('alerts.comma')),
            ]
                .filter(Boolean)
                .join(' · ');
        };
        return { id, key, gameId, title: t(`alerts.items.${key}`), body: scene ? describe(scene) : names.wording(text) };
    }, []);
}
