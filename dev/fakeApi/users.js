const CREATED_AT = "2026-01-05T15:00:00Z";

export function createUsers() {
  const company = {
    id: crypto.randomUUID(),
    name: "Alder Staffing",
    code: "ALDER27",
    allowedDomains: ["alder.example"],
    timeZone: "America/Chicago",
    weekStartsOn: 1,
    pointWeights: { submission: 1, interview: 3, placement: 10 },
    weeklyTargets: { bench_sales: 25, tech_recruiter: 15 },
    createdAt: CREATED_AT,
  };
  const office = {
    id: crypto.randomUUID(),
    name: "Dallas",
    lat: 32.9,
    lng: -96.95,
    radiusM: 100,
    timeZone: "America/Chicago",
    lateThresholdTime: "10:00:00",
    workdayEndTime: "23:59:00",
    workingDays: [1, 2, 3, 4, 5],
  };
  const buildUser = (role, fullName) => ({
    id: crypto.randomUUID(),
    email: `${fullName.split(" ")[0].toLowerCase()}@alder.example`,
    fullName,
    role,
    weeklySubmissionTarget: 25,
    active: true,
    companyId: company.id,
    company,
    officeId: office.id,
    office,
    createdAt: CREATED_AT,
  });
  return {
    bench_sales: buildUser("bench_sales", "Maya Iyer"),
    tech_recruiter: buildUser("tech_recruiter", "Tom Becker"),
    support: buildUser("support", "Noor Ali"),
    admin: buildUser("admin", "Dana Whitfield"),
  };
}
