import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  GradientCard,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from "../../components";

const COLLECTED_DATA = [
  {
    icon: "location",
    tone: "success",
    title: "Location",
    text: "Read only when you tap Check in or Check out, or when an admin places an office. It is saved with your attendance, to show that you were at the office. It is never read in the background.",
  },
  {
    icon: "person",
    tone: "accent",
    title: "Contact info",
    text: "Your name and company email, to sign you in and show colleagues who you are.",
  },
  {
    icon: "document-text",
    tone: "primary",
    title: "What you enter",
    text: "Candidates, résumés, submissions, interviews, hotlists, leave and feedback. You, your admins and colleagues who work on the same record can see them.",
  },
  {
    icon: "stats-chart",
    tone: "violet",
    title: "Usage",
    text: "When you log work and check in. Everyone in your company sees your totals in Rankings.",
  },
  {
    icon: "notifications",
    tone: "warning",
    title: "Identifiers",
    text: "Your account number, and a token that lets notifications reach this phone.",
  },
  {
    icon: "bug",
    tone: "danger",
    title: "Diagnostics",
    text: "If the app fails: your account number, the screen, the place in the code, and the app and system versions. Reports go only to your company's Benchline server and hold nothing you typed.",
  },
];

const PROTECTIONS = [
  {
    icon: "business",
    tone: "accent",
    title: "Kept separate",
    text: "No other company can see your company's data.",
  },
  {
    icon: "lock-closed",
    tone: "success",
    title: "Encrypted",
    text: "Data is encrypted on its way to the server, and so are the records saved on this phone. Signing out erases them.",
  },
  {
    icon: "finger-print",
    tone: "violet",
    title: "Your face and fingerprint",
    text: "Your phone checks them. Benchline never receives them.",
  },
];

function TopicRow({ icon, tone, title, text }) {
  return (
    <Row align="flex-start" style={styles.topic}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </Column>
    </Row>
  );
}

function TopicSection({ title, topics }) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {topics.map((topic) => (
          <TopicRow key={topic.title} {...topic} />
        ))}
      </RowGroup>
    </>
  );
}

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <GradientCard>
          <AppText variant="title" color="onPrimary">
            No ads. No trackers.
          </AppText>
          <AppText color="onPrimary">
            Benchline collects only what your team needs to work. It is never shared or sold.
          </AppText>
        </GradientCard>
        <TopicSection title="What is collected, and why" topics={COLLECTED_DATA} />
        <TopicSection title="How it is protected" topics={PROTECTIONS} />
        <AppText variant="secondary" align="center">
          To correct your data or get a copy, ask your admin.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { padding: 14 },
});
