import type { ReactElement } from 'react';
import { NothingHere, Screen, TopBar } from '@/components/common';
import { t } from '@/locales';

export default function NotFoundScreen(): ReactElement {
    return (
        <Screen>
            <TopBar title={t('common.appName')} />
            <NothingHere />
        </Screen>
    );
}
