import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { startSession } from "../../session";
import { fetchSignUpAvailability, postSignUp, postSignUpConfirmation } from "../api/authApi";

const AVAILABILITY_RETRY_INTERVAL_MS = 10_000;

export function useIsSignUpAvailable() {
  const { data } = useQuery({
    queryKey: ["signUpAvailability"],
    queryFn: fetchSignUpAvailability,
    refetchInterval: ({ state }) => state.status === "error" && AVAILABILITY_RETRY_INTERVAL_MS,
  });
  return data?.isAvailable ?? false;
}

export function useSignUp() {
  const dispatch = useDispatch();
  const [signUpToken, setSignUpToken] = useState(null);
  return {
    isCodeSent: signUpToken !== null,
    async sendCode(fields) {
      setSignUpToken((await postSignUp(fields)).signUpToken);
    },
    async confirmSignUp(fields) {
      await dispatch(startSession(await postSignUpConfirmation({ ...fields, signUpToken })));
    },
    discardCode: () => setSignUpToken(null),
  };
}
