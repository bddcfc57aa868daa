import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Text } from 'react-native';
import Sheet from '../Sheet';

function List() {
    const [isOpen, setIsOpen] = useState(true);
    return (
        isOpen && (
            <Sheet label="Standings" header={<Text>Standings</Text>} onClose={() => setIsOpen(false)}>
                {null}
            </Sheet>
        )
    );
}

it('closes when another screen opens over its own', async () => {
    renderRouter({ _layout: () => <Stack />, index: List, game: () => <Text>Game</Text> });
    expect(await screen.findByText('Standings')).toBeTruthy();
    act(() => router.navigate('/game'));
    expect(screen.getByText('Game')).toBeTruthy();
    expect(screen.queryByText('Standings', { includeHiddenElements: true })).toBeNull();
});
