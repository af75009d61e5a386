import { useNavigation } from "@react-navigation/native";

import { AppText, Avatar, Card, Column, Row } from "../../../components";

/** Opens the calendar of `member` at the month of `date`. */
export function TeamMemberCard({ member, date, subtitle, trailing, children }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push("Attendance", { userId: member.id, date })}>
      <Row>
        <Avatar name={member.fullName} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {member.fullName}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
