/** Dials the first number in `phone`, without an extension or a dialler code. */
export function buildPhoneUrl(phone) {
  const [number = ""] = phone.match(/\+?\(?\d[\d\s().-]*/) ?? [];
  return `tel:${number.replace(/[^\d+]/g, "")}`;
}

export function buildEmailUrl(email) {
  return `mailto:${email.trim().split("@").map(encodeURIComponent).join("@")}`;
}
