import type { TFunction } from 'i18next';
import type { Outcome } from '@/domain';

type CellKind =
    | NonNullable<Outcome['result']>
    | 'at_bat'
    | `${'swinging' | 'called' | 'reached_on'}_strikeout`
    | `${'line' | 'fly'}_double_play`;

function cellKindOf({ result, ball, strikeThree, reached }: Outcome): CellKind {
    if (result === 'strikeout' && reached) return 'reached_on_strikeout';
    if (result === 'strikeout' && (strikeThree === 'swinging' || strikeThree === 'called')) return `${strikeThree}_strikeout`;
    // A Japanese scorer keeps 併打 for a ground ball.
    if (result === 'double_play' && (ball?.path === 'line' || ball?.path === 'fly')) return `${ball.path}_double_play`;
    return result ?? 'at_bat';
}

/** Place and outcome joined, as in a scorebook: 1B CF, or 中安. */
export function cellText(t: TFunction, outcome: Outcome): string {
    const position = outcome.ball?.position;
    const kind = cellKindOf(outcome);
    return position ? t(`players.cell.${kind}.placed`, { at: t(`players.position.${position}`) }) : t(`players.cell.${kind}.bare`);
}

export const cellName = (t: TFunction, outcome: Outcome): string => t(`players.cell.${cellKindOf(outcome)}.name`);
