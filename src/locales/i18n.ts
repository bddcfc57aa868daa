import 'dayjs/locale/ja';
import { createInstance } from 'i18next';
import { deviceLanguages } from './deviceLanguages';
import * as en from './en';
import type scorer from './en/scorer';
import * as ja from './ja';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en; scorer: typeof scorer };
    }
}

const TEXTS = { en, ja } satisfies Record<string, typeof en>;
const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

// Hermes has no Intl.PluralRules, which i18next's own ordinals need.
function ordinal(number: number): string {
    const isTeen = Math.floor(number / 10) % 10 === 1;
    return `${number}${(!isTeen && ORDINAL_ENDINGS[number % 10]) || 'th'}`;
}

export const wantedLanguage = (): string => deviceLanguages().find((each) => each && each in TEXTS) ?? 'en';

/** Fixed for a run of the app, so no component has to subscribe to it. The app reloads when the device's changes. */
export const language = wantedLanguage();

export const i18n = createInstance();

void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React draws every string as text.
    interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('ordinal', ordinal);

export const t = i18n.getFixedT(language);
