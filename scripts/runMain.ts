import { getErrorMessage } from '../src/utils/errors';

/** Runs a command's entry function, and reports a rejection as one line with exit status 2. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(2);
  });
}
