/** Runs a script's body, which gives the exit code. What goes wrong is one line, with no trace. */
export function script(body: () => Promise<number>) {
  body().then(
    code => process.exit(code),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
