// In a browser expo-localization also loads the number formats, which holds up the first card.
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.replace(/-.*/, ''));
