/** Something that the operator can put right. Only its message is printed. */
export class CommandError extends Error {}
