import { figureOf, splitInnings } from '@/domain';
import { t } from './i18n';

/** Innings pitched as running text: "5.2 IP", 5回2/3. */
export function inningsText(outs: number): string {
    const { whole, thirds } = splitInnings(outs);
    return t('live.figure.ip', { value: figureOf('ip', { outs }), whole, fraction: thirds ? `${thirds}/3` : '' });
}
