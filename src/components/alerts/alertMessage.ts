import { gameAlertKindOf, type Alert, type AlertScene, type AlertScoring, type NotifKey } from '@/domain';
import { names, scoreText, t } from '@/locales';
import { headlineOf } from '@/locales/playText';
import type { PushMessage } from './usePush';

type Words = Pick<PushMessage, 'title' | 'body'>;

function matchText({ teams, score }: Pick<AlertScene, 'teams' | 'score'>): string {
    const [first, second] = names.sides;
    return score
        ? scoreText(teams, score)
        : t('alerts.versus', { first: names.team(teams[first]), second: names.team(teams[second]) });
}

/** "Tigers 3–2 Buffaloes · Bottom 8", 神3-2オ（8回裏） */
function standingText({ when, ...scene }: AlertScene): string {
    const game = matchText(scene);
    return when ? t('alerts.inInning', { game, inning: t(`common.inning.${when.half}`, { inning: when.inning }) }) : game;
}

function runWords(key: NotifKey, scene: AlertScene, scoring: AlertScoring): Words {
    const { swing } = scoring;
    const play = headlineOf(t, scoring, names.player(scene.players[0]));
    const headline =
        scoring.cause || !scene.side ? play : t('alerts.run.byTeam', { runs: play, team: names.team(scene.teams[scene.side]) });
    const isAgainst = gameAlertKindOf(key) === 'runs_allowed';
    const words = {
        item: t(`alerts.items.${key}`),
        tag: swing && !isAgainst ? t(`plays.swing.${swing}`) : t(`alerts.run.${isAgainst ? 'allowed' : 'scored'}`),
        headline: headline.replace(/^./, (letter) => letter.toUpperCase()),
        swing: swing ? t(`plays.swingAfter.${swing}`) : '',
        standing: standingText(scene),
    };
    return { title: t(`alerts.run.${isAgainst ? 'titleAgainst' : 'title'}`, words), body: t('alerts.run.body', words) };
}

/** Whom it is about, and for which team. */
function peopleText(key: NotifKey, { teams, side, players }: AlertScene): string {
    const kind = gameAlertKindOf(key);
    const all = players.map(names.player);
    const [player, replaced] = all;
    if (!side || !player) return all.join(t('alerts.comma'));
    const team = names.team(teams[side]);
    if (kind === 'pitching_change' && replaced) return t('alerts.relieves', { team, player, replaced });
    return t(kind === 'chance' ? 'alerts.chance' : 'alerts.forTeam', { team, players: all.join(t('alerts.comma')) });
}

function wordsOf({ key, text, scene }: Alert): Words {
    const title = t(`alerts.items.${key}`);
    if (!scene) return { title, body: names.wording(text) };
    if (scene.scoring) return runWords(key, scene, scene.scoring);
    return { title, body: [standingText(scene), peopleText(key, scene)].filter(Boolean).join('\n') };
}

/** An alert in the fan's language. */
export const alertMessage = (alert: Alert): PushMessage => ({
    id: alert.id,
    key: alert.key,
    gameId: alert.gameId,
    ...wordsOf(alert),
});
