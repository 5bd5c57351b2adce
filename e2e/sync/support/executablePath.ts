export function getExecutablePath(): string {
  const executablePath = process.env.SYNC_TEST_EXECUTABLE;
  if (typeof executablePath !== 'string') {
    throw new Error('SYNC_TEST_EXECUTABLE is not set; run these tests with npm run test:sync');
  }
  return executablePath;
}
