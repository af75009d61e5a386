import { AppText, Avatar, Badge, Card, Column, Divider, IconText, Row } from "../../../components";
import { getDateString } from "../../../helpers/time";
import { useColleague } from "../../colleagues";
import { formatJobRoute } from "../../requirements";
import { useCurrentUser } from "../../session";
import { describePlacementPhase, formatPlacementDates } from "../lib/placementLabels";

/** A Support Specialist's row has no dates or user. */
export function PlacementCard({ placement, onPress, showCandidate = false }) {
  const user = useCurrentUser();
  const recruiter = useColleague(placement.userId);
  const today = getDateString(new Date(), user.company.timeZone);
  const hasDates = Boolean(placement.startDate);
  return (
    <Card onPress={onPress}>
      <Row>
        {showCandidate && <Avatar name={placement.candidateName} />}
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {showCandidate ? placement.candidateName : placement.jobTitle}
          </AppText>
          {showCandidate && (
            <AppText variant="secondary" numberOfLines={1}>
              {placement.jobTitle}
            </AppText>
          )}
        </Column>
        {hasDates && <Badge {...describePlacementPhase(placement, today)} />}
      </Row>
      <IconText icon="business-outline" text={formatJobRoute(placement)} />
      {hasDates && (
        <>
          <Divider />
          <Row canWrap>
            <IconText icon="calendar-outline" text={formatPlacementDates(placement)} />
            {recruiter && recruiter.id !== user.id && (
              <IconText icon="person-outline" text={recruiter.fullName} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
