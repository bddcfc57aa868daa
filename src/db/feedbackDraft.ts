import { nanoid } from '@reduxjs/toolkit';
import { FEEDBACK_CATEGORIES, type Feedback } from '@/domain';
import { readJson, writeJson } from './storage';

const KEY = 'feedbackDraft';

export interface FeedbackDraft {
    /** It stays the same through every resend, which is how the server stores the message once. */
    id: string;
    category: Feedback['category'];
    text: string;
    replyTo: string;
}

const textOf = (value: unknown): string => (typeof value === 'string' ? value : '');

/** A new, empty draft where none is stored. */
export async function readFeedbackDraft(): Promise<FeedbackDraft> {
    const stored = (await readJson(KEY)) as Partial<Record<keyof FeedbackDraft, unknown>> | null | undefined;
    return {
        id: textOf(stored?.id) || `draft-${nanoid()}`,
        category: FEEDBACK_CATEGORIES.find((category) => category === stored?.category) ?? 'bug',
        text: textOf(stored?.text),
        replyTo: textOf(stored?.replyTo),
    };
}

/** Resolves to whether the draft was stored. */
export const writeFeedbackDraft = (draft: FeedbackDraft): Promise<boolean> => writeJson(KEY, draft);

/** Leaves alone a draft that has changed since: the form may have been reopened while this one was on its way. */
export async function discardFeedbackDraft(sent: FeedbackDraft): Promise<void> {
    const { text, replyTo } = await readFeedbackDraft();
    if (text === sent.text && replyTo === sent.replyTo) await writeJson(KEY, null);
}
