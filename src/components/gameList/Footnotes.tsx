import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, SourceCredit } from '@/components/common';
import { isTopTeamGame, type DayHistory, type Game } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';

interface FootnotesProps {
    games: Game[];
    history?: DayHistory;
}

/** Under the cards: which of their figures rest on part of a season, and whose data they are. */
export default function Footnotes({ games, history }: FootnotesProps): ReactElement {
    const credits = new Map(games.flatMap(({ credit }) => (credit ? [[JSON.stringify(credit), credit] as const] : [])));
    const showsRecords = games.some((game) => isTopTeamGame(game) && game.season === history?.season);
    const notes = [
        showsRecords && history?.standings.some(({ gamesLeft }) => gamesLeft === null) && t('standings.partial'),
        history?.homeRunHitters.some(({ gameId, partial }) => partial && games.some(({ id }) => id === gameId)) &&
            t('gameList.partialHomeRuns'),
    ].filter(Boolean);
    return (
        <>
            {notes.length > 0 && (
                <Label size={11} muted align="center" style={styles.notes}>
                    {notes.join('\n')}
                </Label>
            )}
            {[...credits].map(([key, credit]) => (
                <SourceCredit key={key} credit={credit} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    notes: { paddingHorizontal: space.md, paddingTop: space.md },
});
