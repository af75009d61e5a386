import { buildRowMetadata } from "../tableRoutes";

export const tables = {
  hotlists: (fields, user) => ({
    ...buildRowMetadata(user),
    userId: user.id,
    name: "Weekly bench",
    candidateIds: [],
    ...fields,
  }),
};
