import { UserFormScreen } from "./UserFormScreen";
import { UserHandoverScreen } from "./UserHandoverScreen";
import { UsersScreen } from "./UsersScreen";

export const usersRoutes = [
  { name: "Users", component: UsersScreen, roles: ["admin"] },
  { name: "UserForm", component: UserFormScreen, roles: ["admin"] },
  { name: "UserHandover", component: UserHandoverScreen, roles: ["admin"] },
];
