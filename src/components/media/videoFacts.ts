import type { Video, Wording } from '@/domain';

const MEDIA_FILE = /^[^?#]*\.(m3u8|mpd|mp4|m4v|mov|webm)([?#]|$)/i;

export const opensInBrowser = ({ isPage, kind, url }: Video): boolean => isPage ?? (kind === 'stream' && !MEDIA_FILE.test(url));

export const titleOf = ({ title, titleJa }: Video): Wording => ({ en: title, ja: titleJa });

export const runningTimeOf = ({ durationSec }: Video): string | undefined =>
    durationSec ? `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}` : undefined;
