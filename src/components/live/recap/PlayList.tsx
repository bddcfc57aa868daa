import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Eyebrow, Panel } from '@/components/common';
import type { Play } from '@/domain';
import { radius, space } from '@/styles';
import type { Narrator } from '../useNarrator';

export interface PlaysProps {
    plays: Play[];
    narrator: Narrator;
    onPick: (play: Play) => void;
}

interface PlayListProps {
    title: string;
    testID: string;
    children: ReactNode;
}

/** A card whose rows run from edge to edge. */
export default function PlayList({ title, testID, children }: PlayListProps): ReactElement {
    return (
        <Panel testID={testID} style={styles.panel}>
            <Eyebrow role="heading" aria-level={2} style={styles.title}>
                {title}
            </Eyebrow>
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: 0, paddingBottom: radius.card / 2 },
    title: { padding: space.lg, paddingBottom: space.md },
});
