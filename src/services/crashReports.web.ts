// Crashlytics has no web SDK.
export const startCrashReports = (): void => undefined;

export const reportNonFatal = (error: Error): void => console.error(error);
