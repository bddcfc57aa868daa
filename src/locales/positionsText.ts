import type { Position } from '@/domain';
import { t } from './i18n';

/** The positions that a player has had, in order, as a box score writes them: "PH-LF", or 打左. */
export const positionsText = (positions: Position[]): string =>
    positions.map((position) => t(`players.position.${position}`)).join(t('boxScore.positionSeparator'));
