const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
// By WCAG's formula, black and white contrast equally (4.58) with this luminance.
const EVEN_LUMINANCE = 0.179;

const linear = (channel: number): number => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);

/** Black or white, whichever reads better on a `#rrggbb` colour. */
export function inkOn(colorHex: string): string {
    const channelAt = (index: number): number => parseInt(colorHex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => sum + weight * linear(channelAt(index)), 0);
    return luminance > EVEN_LUMINANCE ? '#000000' : '#ffffff';
}
