import { useState, type ReactElement } from 'react';
import { FilterPills } from '@/components/common';
import { Section } from '@/components/statLines';
import { pitchMixOf, type PitchType, type ThrownPitch } from '@/domain';
import { t } from '@/locales';
import Footnote from '../common/Footnote';
import LocationMaps from './LocationMaps';
import SpeedPlot from './SpeedPlot';

type TypeChoice = PitchType | 'other' | 'all';

/** Locations and speeds, both narrowed by one choice of pitch type. */
export default function OutingCharts({ outing }: { outing: ThrownPitch[] }): ReactElement {
    const [picked, setPicked] = useState<TypeChoice>('all');
    const types = pitchMixOf(outing).map(({ pitchType }): PitchType | 'other' => pitchType ?? 'other');
    // A correction can take away the last pitch of a type.
    const choice = types.find((type) => type === picked) ?? 'all';
    const isChosen = ({ pitch }: ThrownPitch): boolean => choice === 'all' || choice === (pitch.pitchType ?? 'other');
    const options: { value: TypeChoice; label: string }[] = [
        { value: 'all', label: t('players.locations.all') },
        ...types.map((value) => ({ value, label: t(`pitches.type.${value}`) })),
    ];
    return (
        <>
            <Section
                title={t('players.locations.title')}
                aside={<Footnote>{t('pitches.chart.viewpoint')}</Footnote>}
                testID="locations"
            >
                {types.length > 1 && (
                    <FilterPills label={t('players.locations.typeLabel')} options={options} value={choice} onChange={setPicked} />
                )}
                <LocationMaps pitches={outing.filter(isChosen)} />
            </Section>
            <Section title={t('players.speed.title')} aside={<Footnote>{t('players.speed.unit')}</Footnote>}>
                <SpeedPlot outing={outing} isChosen={isChosen} />
            </Section>
        </>
    );
}
