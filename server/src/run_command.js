/** Runs `command`. A failure prints one line and exits with code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch ({message, cause}) {
    // A refused connection to a dual-stack host has a code but no message.
    const reason = cause?.message || cause?.code;
    console.error(reason ? `${message}: ${reason}` : message);
    process.exit(1);
  }
}
