import { useNavigation } from "@react-navigation/native";

import { Screen } from "../../../components";
import { joinParts } from "../../../helpers/format";

export function ImportFrame({ kind, fileName, stepNumber, ...screenProps }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={`Import ${kind}`}
      subtitle={joinParts(stepNumber && `Step ${stepNumber} of 3`, fileName)}
      onClose={navigation.goBack}
      {...screenProps}
    />
  );
}
