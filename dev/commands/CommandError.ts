/** An expected failure of a command. It is printed as one line, with no stack. */
export class CommandError extends Error {}
