import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import { AppText, Card, IconTile, Touchable } from "../../../components";
import { useIsNarrowLayout } from "../../../helpers/useIsNarrowLayout";

const SHORTCUTS = {
  Submissions: { label: "Submissions", icon: "paper-plane", tone: "primary" },
  Hotlists: { label: "Hotlist", icon: "flame", tone: "violet" },
  Interviews: { label: "Interviews", icon: "calendar", tone: "violet" },
  Assignments: { label: "Assigned", icon: "git-branch", tone: "success" },
  Candidates: { label: "Candidates", icon: "people", tone: "success" },
  Attendance: { label: "Attendance", icon: "time", tone: "success" },
  PersonInsights: { label: "My stats", icon: "stats-chart", tone: "violet" },
  Feedback: { label: "Feedback", icon: "chatbubble-ellipses", tone: "primary" },
  Leave: { label: "Leave", icon: "sunny", tone: "accent" },
};

const ROUTE_NAMES_BY_ROLE = {
  bench_sales: ["Submissions", "Hotlists", "Attendance", "Leave"],
  tech_recruiter: ["Submissions", "Interviews", "Assignments", "Leave"],
  support: ["Candidates", "PersonInsights", "Feedback", "Leave"],
};

export function Shortcuts({ role }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={styles.card}>
      {ROUTE_NAMES_BY_ROLE[role].map((routeName) => {
        const { label, icon, tone } = SHORTCUTS[routeName];
        return (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.shortcut, !isNarrow && styles.equalWidth]}
          >
            <IconTile icon={icon} tone={tone} size={46} />
            <AppText variant="caption">{label}</AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: spacing.xs },
  shortcut: { flexGrow: 1, alignItems: "center", gap: 6 },
  equalWidth: { minWidth: "23%" },
});
