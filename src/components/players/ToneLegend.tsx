import { memo, type ReactElement } from 'react';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import Legend from './Legend';

const TONES = ['ball', 'strike', 'foul', 'out', 'reached'] as const;

/** What the colours of pitch markers mean. */
function ToneLegend(): ReactElement {
    const { pitch } = useAppTheme().palette;
    return (
        <Legend
            items={TONES.map((tone) => ({
                label: t(`players.locations.tone.${tone}`),
                shape: 'circle',
                fill: pitch[tone].fill,
                stroke: pitch[tone].border,
            }))}
        />
    );
}

export default memo(ToneLegend);
