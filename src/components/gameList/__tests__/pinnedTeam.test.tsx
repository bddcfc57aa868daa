import { screen } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { findClub } from '@/domain';
import { scorebook } from '@/domain/testing';
import PinnedTeam from '../pinned/PinnedTeam';

const date = '2027-07-10';

it.each([
    ['before the game', scorebook(), /Starting nine/],
    ['live', scorebook().homeRuns(1).pitches('B'), /2 pitches/],
    [
        'suspended',
        scorebook()
            .pitches('B')
            .status('suspended', { note: { en: 'Heavy rain' } }),
        /Heavy rain/,
    ],
    ['postponed', scorebook({ lineups: false }).status('postponed'), /Postponed/],
    [
        'final',
        scorebook().homeRuns(1).finish().add({ kind: 'decisions', win: 'npb-5-p1', loss: 'npb-1-p1', save: null, holds: null }),
        /Win.*W Oda.*L Kitano.*Tigers HR Fujii/,
    ],
    ['on a day off', undefined, /No game/],
])('has a face %s', (_, book, text) => {
    const card = book && { ...book.scored(), date };
    renderInApp(<PinnedTeam club={findClub('npb-5')!} date={date} card={card} />);
    expect(screen.getByTestId('pinned')).toHaveTextContent(text);
});
