from apps.accounts.models import Role
from apps.candidates.models import CandidateStatus, RateTerms
from apps.imports.vocabulary.text import EnumVocabulary
from apps.submissions.models import SubmissionStatus

RATE_TERMS = EnumVocabulary(
    {RateTerms.C2C: "Corp to Corp, Corp 2 Corp", RateTerms.W2: "", RateTerms.FORM_1099: ""}
)

CANDIDATE_STATUSES = EnumVocabulary(
    {
        CandidateStatus.AVAILABLE: "Active, Open, New, Marketing, In marketing, Available now",
        CandidateStatus.ON_BENCH: "Bench, Benched, In bench",
        CandidateStatus.SUBMITTED: "",
        CandidateStatus.INTERVIEWING: "Interview, In interview, Interview scheduled",
        CandidateStatus.PLACED: "On project, In project, Hired, Joined, Billing",
        CandidateStatus.INACTIVE: "Not active, Not available, Left, Resigned, Archived",
    }
)

SUBMISSION_STATUSES = EnumVocabulary(
    {
        SubmissionStatus.SUBMITTED: (
            "Submitted to client, Submitted to vendor, Client submission, Vendor submission, "
            "Sent, Applied, Pending, In review, Under review, Awaiting feedback, "
            "Waiting for feedback, No response, No update"
        ),
        SubmissionStatus.INTERVIEW: (
            "Interviewing, Interviewed, Interview scheduled, Interview done, Client interview, "
            "Vendor interview, Phone screen, Screening, Final round"
        ),
        SubmissionStatus.PLACED: "Placement, Hired, Joined, Started, On project",
        SubmissionStatus.REJECTED: (
            "Reject, Rejected by client, Rejected by vendor, Client rejected, Vendor rejected, "
            "Client reject, Vendor reject, Not selected, Not shortlisted"
        ),
        SubmissionStatus.WITHDRAWN: "Withdrew, Withdraw, Candidate withdrew, Backed out",
    },
    ambiguous_spellings={
        "Closed, Position closed, Declined": [
            SubmissionStatus.REJECTED,
            SubmissionStatus.WITHDRAWN,
        ],
        "Offer, Offered, Selected": [SubmissionStatus.INTERVIEW, SubmissionStatus.PLACED],
    },
)

ROLES = EnumVocabulary(
    {
        Role.BENCH_SALES: "Bench recruiter, Bench sales executive, Sales recruiter, BSR",
        Role.TECH_RECRUITER: "Technical, IT recruiter, US IT recruiter",
        Role.SUPPORT: "Interview support",
        Role.ADMIN: "Administrator",
    },
    ambiguous_spellings={"Recruiter, Senior recruiter": [Role.BENCH_SALES, Role.TECH_RECRUITER]},
)
