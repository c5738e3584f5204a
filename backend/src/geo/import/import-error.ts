/** Something that the operator can put right. The old data is untouched. */
export class ImportError extends Error {}
