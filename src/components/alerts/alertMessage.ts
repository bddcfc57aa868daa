import type { Alert, AlertScene } from '@/domain';
import { names, t } from '@/locales';
import type { PushMessage } from './usePush';

function describeScene({ teams, score, when, players }: AlertScene): string {
    const [first, second] = names.sides;
    const between = score ? `${score[first]}–${score[second]}` : t('alerts.versus');
    return [
        `${names.team(teams[first])} ${between} ${names.team(teams[second])}`,
        when && t(`common.inning.${when.half}`, { inning: when.inning }),
        players.map(names.player).join(t('alerts.comma')),
    ]
        .filter(Boolean)
        .join(' · ');
}

/** An alert in the fan's language. */
export function alertMessage({ id, key, gameId, text, scene }: Alert): PushMessage {
    return { id, key, gameId, title: t(`alerts.items.${key}`), body: scene ? describeScene(scene) : names.wording(text) };
}
