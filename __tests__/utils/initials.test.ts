import { getInitials } from "@/utils/initials";

test.each([
  ["Amara Obi", "AO"],
  [" maria de la cruz ", "MC"],
  ["Dev", "D"],
  ["🙂 Lee", "🙂L"],
])("the initials of %j are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
