export type { ApiProblem } from '@/services';
export { useSignInMutation } from './account/accountApi';
export { signOut } from './account/accountSlice';
export * from './api';
export { deviceChanged } from './device/deviceSlice';
export { useSendFeedbackMutation } from './feedback/feedbackApi';
export { launch } from './launch';
export {
    delayChosen,
    favoriteChosen,
    notifChosen,
    pinChosen,
    pinHintDismissed,
    pinnedClubOf,
    pushTokenChanged,
} from './preferences/preferencesSlice';
export { gamePreview, previewPath } from './previews/previewsApi';
export * from './scores/resources';
export type { WatchedDocument } from './scores/scoresSlice';
export * from './scores/watching';
export { useTeamCalendarQuery } from './standings/calendarApi';
export {
    leadersPath,
    playerPath,
    useLeadersQuery,
    usePlayerPageQuery,
    useSearchPlayersQuery,
    useTopTensQuery,
    type LeadersQuery,
} from './stats/playersApi';
export { historyPath, linesBefore } from './stats/statsApi';
export * from './store';
export { useVideosQuery } from './videos/videosApi';
export { COUNTED_LIVE, useMvpPollQuery, useVoteForMvpMutation } from './votes/votesApi';
