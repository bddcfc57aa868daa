import type { ReactElement } from 'react';
import { MomentTag } from '@/components/common';
import { playerIn, type Moment } from '@/domain';
import { names } from '@/locales';
import { type CardData } from './cardData';
import { Mention, MentionGroup } from './CardLine';

interface NamedMomentProps {
    card: CardData;
    moment: Moment;
}

/** A moment's tag, with its player's name unless the card has just given it. */
export default function NamedMoment({ card, moment }: NamedMomentProps): ReactElement {
    const { matchup, decisions } = card.game;
    const shownId = moment.kind === 'cycle' ? matchup?.batterId : (matchup?.pitcherId ?? decisions?.win);
    const player = moment.playerId === shownId ? undefined : playerIn(card, moment.playerId);
    return (
        <MentionGroup>
            {player && <Mention name={names.player(player)} />}
            <MomentTag game={card.game} moment={moment} />
        </MentionGroup>
    );
}
