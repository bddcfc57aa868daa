import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Label, Tag } from '@/components/common';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';

interface TitleBarProps {
    isDemo: boolean;
}

function TitleBar({ isDemo }: TitleBarProps): ReactElement {
    const { fill, text } = useAppTheme().palette.appBar;
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { backgroundColor: fill, paddingTop: top + space.xs }]}>
            <View style={styles.name}>
                <Label role="heading" size={18} weight="semibold" color={text} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {t('common.appName')}
                </Label>
                {isDemo && (
                    <Tag tone="warning" maxFontSizeMultiplier={1.2}>
                        {t('common.demoData')}
                    </Tag>
                )}
            </View>
            <IconButton icon="search" label={t('search.title')} color={text} onPress={() => router.navigate('/search')} />
            <IconButton icon="menu" label={t('menu.title')} color={text} onPress={() => router.navigate('/menu')} />
        </View>
    );
}

export default memo(TitleBar);

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs, paddingLeft: space.xl },
    name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
});
