import { AppText, Card, SectionHeader } from "../../../components";

export function HotlistPreview({ lines }) {
  return (
    <>
      <SectionHeader title="What you'll share" />
      <Card>
        {lines.length === 0 && (
          <AppText variant="secondary">Pick consultants to see the text.</AppText>
        )}
        {lines.map((line, index) => (
          <AppText key={index} variant="secondary" color="text">
            {line}
          </AppText>
        ))}
      </Card>
    </>
  );
}
