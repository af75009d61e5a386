import { useQuery } from "@tanstack/react-query";

import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { fetchCompany, patchCompany } from "../api/companyApi";

export function useCompany() {
  return useQuery({ queryKey: ["company", "settings"], queryFn: fetchCompany });
}

export function useUpdateCompany() {
  return useOnlineMutation({
    mutationFn: patchCompany,
    topics: ["company", "users"],
    offlineMessage: "Changing settings needs a connection",
  });
}
