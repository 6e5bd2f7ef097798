/** Runs an entry point. An operator gets the reason that it stopped, and no stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    console.error(`Evenkeel stopped. ${error.message || error.code}`);
    process.exit(1);
  });
}
