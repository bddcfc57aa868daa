import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/common';
import { t } from '@/locales';
import { useIsPushDenied } from './useIsPushDenied';

export default function PermissionNotice(): ReactElement | null {
    const [isExplaining, setIsExplaining] = useState(false);
    if (!useIsPushDenied()) return null;
    // No page may open a browser's settings, so there the link says where they are.
    const onPress = (): void => (Platform.OS === 'web' ? setIsExplaining(true) : void Linking.openSettings());
    return (
        <Notice icon="alert" action={isExplaining ? undefined : { label: t('alerts.openSettings'), onPress }}>
            {t(isExplaining ? 'alerts.browserSteps' : 'alerts.denied')}
        </Notice>
    );
}
