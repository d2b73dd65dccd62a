/** A database worker that failed to start stays broken for the life of its page. */
export const reopen = async (): Promise<void> => window.location.reload();
