import en from './en/scorer';
import { i18n, language } from './i18n';
import ja from './ja/scorer';

// The scorer's words come with his screen, which a fan never downloads.
i18n.addResourceBundle('en', 'scorer', en).addResourceBundle('ja', 'scorer', ja);

export const say = i18n.getFixedT(language, 'scorer');
