import { hash } from 'node:crypto';

const REMEMBERED = 100;

/** The newest source version taken, and a digest of each content that is not to be taken again. */
export interface SeenContents {
    version: number;
    seen: string[];
}

export const digestOf = (content: unknown): string => hash('sha1', JSON.stringify(content), 'base64url').slice(0, 12);

export const withSeen = (seen: string[], digest: string, version: number): SeenContents => ({
    version,
    seen: [...seen, digest].slice(-REMEMBERED),
});
