import { RECRUITER_AND_ADMIN_ROLES } from "../../helpers/roles";
import { CandidateDetailScreen } from "./CandidateDetailScreen";
import { CandidateFormScreen } from "./CandidateFormScreen";
import { CandidatesScreen } from "./CandidatesScreen";
import { CandidateTimelineScreen } from "./CandidateTimelineScreen";

export const candidatesRoutes = [
  { name: "Candidates", component: CandidatesScreen },
  { name: "CandidateDetail", component: CandidateDetailScreen },
  { name: "CandidateForm", component: CandidateFormScreen, roles: RECRUITER_AND_ADMIN_ROLES },
  {
    name: "CandidateTimeline",
    component: CandidateTimelineScreen,
    roles: RECRUITER_AND_ADMIN_ROLES,
  },
];
