/** Returns the props of a CodeCard for the code of `company`. */
export function describeCompanyCode({ name, code }) {
  return {
    label: "Company code",
    code,
    caption: "Your team enters it before they sign in.",
    shareMessage: `The Benchline company code for ${name} is ${code}`,
  };
}
