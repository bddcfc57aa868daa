import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderInApp } from '../../__tests__/renderInApp';
import StatTable from '../StatTable';

jest.useFakeTimers();

it('redraws the pinned column where a scroll has ended, so that taps find it there', async () => {
    renderInApp(<StatTable label="Batting" role="batting" columns={['ab']} rows={[{ key: 'a', heading: 'Wada', cells: ['4'] }]} />);
    await screen.findByText('Wada');
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'momentumScrollEnd', { nativeEvent: { contentOffset: { x: 120 } } });
    expect(screen.UNSAFE_getAllByProps({ role: 'rowheader' }).at(-1).props.style).toMatchObject({
        transform: [{ translateX: 120 }],
    });
});
