/** The variables that the scripts, tests and benchmarks read. Expo types any other as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    BENCH_CATCH_COUNTS?: string;
    BENCH_ROUND_COUNT?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    E2E_API_URL?: string;
    E2E_PREVIEW_URL?: string;
    INIT_CWD?: string;
    PGUSER?: string;
    SYNC_TEST_EXECUTABLE?: string;
  }
}
