import { figureOf, splitInnings } from '@/domain';
import { t } from './i18n';

/** Innings pitched as running text: "5.2 IP", 5回2/3, 2/3回. */
export function inningsText(outs: number): string {
    const { whole, thirds } = splitInnings(outs);
    return t(whole === 0 && thirds > 0 ? 'live.figure.thirds' : 'live.figure.ip', {
        value: figureOf('ip', { outs }),
        whole,
        fraction: thirds ? `${thirds}/3` : '',
    });
}
