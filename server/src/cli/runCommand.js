/** Runs an entry point, and reports a failure as one line with exit status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message || error.code);
    process.exit(1);
  }
}
