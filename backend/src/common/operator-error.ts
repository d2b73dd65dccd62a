/** A fault that whoever runs the server can fix. Its message is printed as it is, so it must hold no secret. */
export class OperatorError extends Error {}
