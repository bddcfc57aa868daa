import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { Label, Panel } from '@/components/common';
import { MenuPage } from '@/components/menu';
import { t } from '@/locales';
import { signOut, useAppDispatch, useAppSelector } from '@/state';
import { MIN_TARGET, space } from '@/styles';
import SignInButton from './SignInButton';

export default function AccountScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const isSignedIn = useAppSelector((state) => state.account.token !== null);
    return (
        <MenuPage title={t('menu.account')}>
            <Panel style={styles.panel}>
                <Label size={16} weight="semibold">
                    {t(isSignedIn ? 'account.signedIn' : 'account.signedOut')}
                </Label>
                <Label muted>{t(isSignedIn ? 'account.signedInDetail' : 'account.signedOutDetail')}</Label>
            </Panel>
            {isSignedIn ? (
                <Button mode="outlined" onPress={() => void dispatch(signOut())} contentStyle={styles.button}>
                    {t('account.signOut')}
                </Button>
            ) : (
                <SignInButton label={t('account.signIn')} />
            )}
        </MenuPage>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.xl, gap: space.md },
    button: { minHeight: MIN_TARGET },
});
