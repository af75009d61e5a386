import { useDispatch } from "react-redux";

import { selectCompany, startSession, useSessionState } from "../../session";
import { postCompanyCode, postLogin } from "../api/authApi";

export function useCompanyLookup() {
  const dispatch = useDispatch();
  return async function lookUpCompany(code) {
    const { name } = await postCompanyCode({ code });
    await dispatch(selectCompany({ code: code.trim().toUpperCase(), name }));
  };
}

export function useSignIn() {
  const dispatch = useDispatch();
  const { company } = useSessionState();
  return async function signIn({ email, password }) {
    await dispatch(startSession(await postLogin({ companyCode: company.code, email, password })));
  };
}
