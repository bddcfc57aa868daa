export type { ApiProblem } from '@/services';
export { restoreAccount, signIn, signOut } from './account/accountSlice';
export * from './api';
export { deviceChanged } from './device/deviceSlice';
export { useSendFeedbackMutation } from './feedback/feedbackApi';
export { launch } from './launch';
export {
    delayChosen,
    favoriteChosen,
    notifChosen,
    pinChosen,
    pushTokenChanged,
    restorePreferences,
} from './preferences/preferencesSlice';
export { useDayHistoryQuery, useTeamCalendarQuery, useTeamSummaryQuery } from './scores/historyApi';
export * from './scores/resources';
export type { WatchedDocument } from './scores/scoresSlice';
export * from './scores/watching';
export { historyPath, linesBefore } from './stats/statsApi';
export * from './store';
export { useVideosQuery } from './videos/videosApi';
export { useMvpPollQuery, voteForMvp } from './votes/votesApi';
