import { getLocales } from 'expo-localization';

/** Such as "ja", the most wanted first. */
export const deviceLanguages = (): (string | null)[] => getLocales().map(({ languageCode }) => languageCode);
