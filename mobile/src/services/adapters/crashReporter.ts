export interface CrashReporter {
  setUserId: (memberId: string) => void;
  recordError: (error: Error) => void;
}
