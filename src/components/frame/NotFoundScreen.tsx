import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere, Screen, TopBar } from '@/components/common';

export default function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <TopBar title={t('common.appName')} />
            <NothingHere />
        </Screen>
    );
}
