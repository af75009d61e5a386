export const ROLES = {
  bench_sales: { label: "Bench Sales Recruiter", shortLabel: "Bench Sales" },
  tech_recruiter: { label: "Technical Recruiter", shortLabel: "Technical" },
  support: { label: "Support Specialist", shortLabel: "Support" },
  admin: { label: "Admin", shortLabel: "Admin" },
};

export const RECRUITER_ROLES = ["bench_sales", "tech_recruiter"];
export const RECRUITER_AND_ADMIN_ROLES = [...RECRUITER_ROLES, "admin"];
