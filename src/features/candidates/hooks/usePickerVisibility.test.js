import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";

import { usePickerVisibility } from "./usePickerVisibility";

const mockNavigation = { addListener: jest.fn() };
jest.mock("@react-navigation/native", () => ({ useNavigation: () => mockNavigation }));

function renderVisibility() {
  const { result } = renderHook(() => usePickerVisibility(true));
  return {
    isVisible: () => result.current[0],
    setIsVisible: (isVisible) => act(() => result.current[1](isVisible)),
    endTransition: () => act(() => mockNavigation.addListener.mock.lastCall[1]()),
  };
}

it("stays hidden during the push transition only on iOS", () => {
  expect(renderVisibility().isVisible()).toBe(Platform.OS !== "ios");
});

it("is visible after the push transition", () => {
  const picker = renderVisibility();

  picker.endTransition();

  expect(picker.isVisible()).toBe(true);
});

it("stays closed when the screen appears again", () => {
  const picker = renderVisibility();
  picker.setIsVisible(false);

  picker.endTransition();

  expect(picker.isVisible()).toBe(false);
});

it("opens on request without a transition", () => {
  const picker = renderVisibility();

  picker.setIsVisible(true);

  expect(picker.isVisible()).toBe(true);
});
