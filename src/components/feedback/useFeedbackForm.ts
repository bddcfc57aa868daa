import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { discardFeedbackDraft, readFeedbackDraft, writeFeedbackDraft, type FeedbackDraft } from '@/db';
import { isFeedbackText, isReplyAddress } from '@/domain';
import { useIsOnline, useToast } from '@/hooks';
import { t } from '@/locales';
import { APP_DETAILS } from '@/services/appDetails';
import { useSendFeedbackMutation } from '@/state';

interface FeedbackForm {
    /** Null until the stored one is read. */
    draft: FeedbackDraft | null;
    /** Shown from the first try at sending. */
    faults: { text: boolean; replyTo: boolean };
    attached: typeof APP_DETAILS;
    isSending: boolean;
    hasFailed: boolean;
    isUnsaved: boolean;
    edit: (change: Partial<FeedbackDraft>) => void;
    send: () => Promise<void>;
}

export function useFeedbackForm(): FeedbackForm {
    const showToast = useToast();
    const isOnline = useIsOnline();
    const [sendFeedback, { isLoading, isError }] = useSendFeedbackMutation();
    const [draft, setDraft] = useState<FeedbackDraft | null>(null);
    const [hasTried, setHasTried] = useState(false);
    const [isUnsaved, setIsUnsaved] = useState(false);

    useEffect(() => void readFeedbackDraft().then(setDraft), []);

    const replyTo = draft?.replyTo.trim() || undefined;
    const isTextWrong = !isFeedbackText(draft?.text ?? '');
    const isAddressWrong = replyTo !== undefined && !isReplyAddress(replyTo);

    return {
        draft,
        faults: { text: hasTried && isTextWrong, replyTo: hasTried && isAddressWrong },
        attached: APP_DETAILS,
        isSending: isLoading,
        hasFailed: isError,
        isUnsaved,
        edit(change) {
            if (!draft || isLoading) return;
            const edited = { ...draft, ...change };
            setDraft(edited);
            void writeFeedbackDraft(edited).then((isStored) => setIsUnsaved(!isStored));
        },
        async send() {
            // The keyboard would cover the toast.
            Keyboard.dismiss();
            setHasTried(true);
            if (!draft || !isOnline || isTextWrong || isAddressWrong) return;
            const { error } = await sendFeedback({ ...draft, replyTo, ...APP_DETAILS });
            if (error) return;
            await discardFeedbackDraft(draft);
            setHasTried(false);
            setDraft(await readFeedbackDraft());
            showToast({ message: t('feedback.sent') });
        },
    };
}
