import type { BattedBall, PitchTracking, Weather } from '@/domain';
import { t } from './i18n';

/** Clockwise from straight out, an eighth of a circle each. */
const WINDS = ['out', 'outToRight', 'leftToRight', 'inFromLeft', 'in', 'inFromRight', 'rightToLeft', 'outToLeft'] as const;

const ifKnown = (value: number | undefined, word: (whole: number) => string): string[] =>
    value === undefined ? [] : [word(Math.round(value))];

const arrow = (cm: number | undefined, positive: string, negative: string): string[] =>
    ifKnown(cm, (whole) => `${whole < 0 ? negative : positive}${Math.abs(whole)}`);

/** "2,263 rpm" and "break →10 ↑47 cm", as far as they are known. The arrows are as seen from the mound. */
export function pitchTrackingTexts({ spinRpm, breakRightCm, breakUpCm }: PitchTracking = {}): string[] {
    const directions = [...arrow(breakRightCm, '→', '←'), ...arrow(breakUpCm, '↑', '↓')].join('\u00a0');
    return [
        ...ifKnown(spinRpm, (rpm) => t('tracking.spin', { rpm: rpm.toLocaleString('en-US') })),
        ...(directions ? [t('tracking.break', { directions })] : []),
    ];
}

/** "171 km/h · 43° · 112 m". Empty for a ball that was not tracked. */
export const battedBallText = ({ speedKmh, launchDegrees, carryMeters }: BattedBall = {}): string =>
    [
        ...ifKnown(speedKmh, (speed) => t('tracking.exitSpeed', { speed })),
        ...ifKnown(launchDegrees, (degrees) => t('tracking.launch', { degrees: String(degrees).replace('-', '−') })),
        ...ifKnown(carryMeters, (meters) => t('tracking.carry', { meters })),
    ].join(' · ');

/** "Clear · 25°C · Wind 3 m/s out to left". Empty where the source gives none. */
export function weatherText({ sky, celsius, windMps = 0, windDegrees }: Weather = {}): string {
    const wind = windDegrees === undefined ? undefined : WINDS.at(Math.round(windDegrees / 45));
    const speed = Math.round(windMps);
    return [
        ...(sky ? [t(`tracking.sky.${sky}`)] : []),
        ...ifKnown(celsius, (whole) => t('tracking.temperature', { celsius: whole })),
        ...(speed > 0 ? [t('tracking.wind', { speed, direction: wind ? t(`tracking.blowing.${wind}`) : '' }).trim()] : []),
    ].join(' · ');
}
