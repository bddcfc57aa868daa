import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { FilterPills, Label, Notice } from '@/components/common';
import { MenuPage } from '@/components/menu';
import { FEEDBACK_CATEGORIES, FEEDBACK_LENGTH, feedbackLengthOf } from '@/domain';
import { useIsOnline } from '@/hooks';
import { t } from '@/locales';
import { MIN_TARGET, space } from '@/styles';
import Field from './Field';
import { useFeedbackForm } from './useFeedbackForm';

export default function FeedbackScreen(): ReactElement {
    const isOnline = useIsOnline();
    const { draft, faults, attached, isSending, hasFailed, isUnsaved, edit, send } = useFeedbackForm();
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <MenuPage title={t('menu.feedback')}>
                {draft && (
                    <>
                        <FilterPills
                            label={t('feedback.category')}
                            options={FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`feedback.categories.${value}`) }))}
                            value={draft.category}
                            onChange={(category) => edit({ category })}
                        />
                        <Field
                            title={t('feedback.text')}
                            hint={t('feedback.length', { ...FEEDBACK_LENGTH, length: feedbackLengthOf(draft.text) })}
                            fault={
                                faults.text &&
                                t('feedback.wrongLength', { ...FEEDBACK_LENGTH, length: feedbackLengthOf(draft.text) })
                            }
                            value={draft.text}
                            onChangeText={(text) => edit({ text })}
                            multiline
                            contentStyle={styles.text}
                        />
                        <Field
                            title={t('feedback.replyTo')}
                            hint={t('feedback.replyHint')}
                            fault={faults.replyTo && t('feedback.wrongAddress')}
                            value={draft.replyTo}
                            onChangeText={(replyTo) => edit({ replyTo })}
                            inputMode="email"
                            autoComplete="email"
                            autoCapitalize="none"
                            autoCorrect={false}
                        />
                        {!isOnline && <Notice>{t('common.offline')}</Notice>}
                        {isOnline && hasFailed && <Notice>{t('feedback.failed')}</Notice>}
                        {isUnsaved && <Notice>{t('feedback.unsaved')}</Notice>}
                        <Button mode="contained" loading={isSending} disabled={isSending} onPress={send} contentStyle={styles.send}>
                            {t('feedback.send')}
                        </Button>
                        <Label size={13} muted>
                            {t('feedback.attached', attached)}
                        </Label>
                    </>
                )}
            </MenuPage>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    text: { height: 180, paddingTop: space.lg, paddingBottom: space.lg },
    send: { minHeight: MIN_TARGET },
});
