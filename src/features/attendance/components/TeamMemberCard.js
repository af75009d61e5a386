import { useNavigation } from "@react-navigation/native";

import { Avatar, Card, CardTitle, Row } from "../../../components";

/** Opens the calendar of `member` at the month of `date`. */
export function TeamMemberCard({ member, date, subtitle, trailing, children }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push("Attendance", { userId: member.id, date })}>
      <Row>
        <Avatar name={member.fullName} />
        <CardTitle title={member.fullName} subtitle={subtitle} />
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
