/** The server's tag for each tile as it was sent. A copy that the phone has changed has none. */
export const etags = new WeakMap<object, string>();
