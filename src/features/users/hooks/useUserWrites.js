import { useState } from "react";

import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { patchUser, postInviteResend, postUser } from "../api/userApi";

const OFFLINE_MESSAGE = "Managing users needs a connection";

export function useInviteUser() {
  const { crypto } = useServices();
  // One id for all attempts makes a retry after a lost response a replay.
  const [id] = useState(() => crypto.createId());
  return useOnlineMutation({
    async mutationFn(fields) {
      const user = await postUser({ ...fields, id });
      if (user.inviteCode) return user;
      // A replay stores none of `fields` and returns no code.
      await patchUser(id, fields);
      return postInviteResend(id);
    },
    topics: ["users"],
    offlineMessage: OFFLINE_MESSAGE,
  });
}

export function useResendInvite(userId) {
  return useOnlineMutation({
    mutationFn: () => postInviteResend(userId),
    topics: ["users"],
    offlineMessage: OFFLINE_MESSAGE,
  });
}

export function useUpdateUser(userId) {
  return useOnlineMutation({
    mutationFn: (changes) => patchUser(userId, changes),
    topics: ["users", "candidates", "assignments", "interviews", "requirements"],
    offlineMessage: OFFLINE_MESSAGE,
  });
}
