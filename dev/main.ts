/** Runs a command. A failure ends it with one line. */
export function main(work: () => Promise<unknown>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
