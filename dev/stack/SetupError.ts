/** A missing prerequisite. Its message is one line that says how to fix it. */
export class SetupError extends Error {}
