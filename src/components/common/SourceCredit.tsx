import { openBrowserAsync } from 'expo-web-browser';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Credit } from '@/domain';
import { names } from '@/locales';
import { MIN_TARGET, space } from '@/styles';
import Label from './Label';
import Tappable from './Tappable';

function SourceCredit({ credit }: { credit: Credit | null }): ReactElement | null {
    if (!credit) return null;
    const { url } = credit;
    const text = (
        <Label size={11} muted align="center" style={styles.text}>
            {names.wording(credit.text)}
        </Label>
    );
    if (!url) return text;
    return (
        <Tappable role="link" onPress={() => void openBrowserAsync(url)} style={styles.link}>
            {text}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    text: { padding: space.md },
    link: { minHeight: MIN_TARGET, justifyContent: 'center' },
});

export default memo(SourceCredit);
