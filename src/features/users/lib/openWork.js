export function hasOpenWork(openWork) {
  return Object.values(openWork).some((count) => count > 0);
}

/** A Support Specialist cannot hold the work of the other roles, nor they a specialist's. */
export function requiresHandover(currentRole, nextRole) {
  return (currentRole === "support") !== (nextRole === "support");
}
