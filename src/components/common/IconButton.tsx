import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET } from '@/styles';
import Icon from './Icon';
import type { IconName } from './iconPaths';
import Tappable from './Tappable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: string;
    disabled?: boolean;
}

export default function IconButton({ icon, label, color, ...tappable }: IconButtonProps): ReactElement {
    return (
        <Tappable aria-label={label} style={styles.button} {...tappable}>
            <Icon name={icon} color={color} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
