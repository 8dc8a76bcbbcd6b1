export const consoleCrashReporter = {
  reportError: (error) => console.warn("Crash report:", error),
  setUserId: () => {},
};
