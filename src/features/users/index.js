export { HandoverFields } from "./components/HandoverFields";
export { InviteDetails } from "./components/InviteDetails";
export { UserCard } from "./components/UserCard";
export { UserFilters } from "./components/UserFilters";
export { UserFormFields } from "./components/UserFormFields";
export { UserStatusSection } from "./components/UserStatusSection";
export { useOpenWork, useUser, useUserList } from "./hooks/useUserQueries";
export { useInviteUser, useUpdateUser } from "./hooks/useUserWrites";
export { getUserChanges, getUserFields, getUserFormValues } from "./lib/userForm";
