import { useDispatch } from "react-redux";

import { selectCompany, startSession, useSessionState } from "../../session";
import {
  postCompanyCode,
  postInviteAcceptance,
  postLogin,
  postPasswordReset,
  postResetCodeRequest,
} from "../api/authApi";

export function useCompanyLookup() {
  const dispatch = useDispatch();
  return async function lookUpCompany(code) {
    const { name } = await postCompanyCode({ code });
    await dispatch(selectCompany({ code: code.trim().toUpperCase(), name }));
  };
}

/** Returns a function that posts its fields for the selected company and starts the session. */
function useSessionRequest(postRequest) {
  const dispatch = useDispatch();
  const { company } = useSessionState();
  return async function requestSession(fields) {
    await dispatch(startSession(await postRequest({ companyCode: company.code, ...fields })));
  };
}

export function useSignIn() {
  return useSessionRequest(postLogin);
}

export function useAcceptInvite() {
  return useSessionRequest(postInviteAcceptance);
}

export function useResetPassword() {
  return useSessionRequest(postPasswordReset);
}

export function useRequestResetCode() {
  const { company } = useSessionState();
  return (email) => postResetCodeRequest({ companyCode: company.code, email });
}
