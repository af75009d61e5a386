import { randomUUID } from "expo-crypto";

export const crypto = { createId: randomUUID };
