import { isDeciding, type Pitch } from '@/domain';
import { t } from '@/locales';

/** "Foul", or for the pitch that ends the plate appearance, its ending once that is known. */
export const resultText = (pitch: Pitch, ending = ''): string =>
    (isDeciding(pitch) && ending) || t(`pitches.result.${pitch.result}`);
