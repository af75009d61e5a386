export const fakeCrypto = { createId: () => crypto.randomUUID() };
