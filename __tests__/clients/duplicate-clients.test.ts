import { buildClient } from "@/__tests__/support/client-records";
import { getClientSearchFields } from "@/utils/client-search";
import { findLikelyDuplicate } from "@/utils/duplicate-clients";
import { createSearchIndex } from "@/utils/search-index";

const STORED_CLIENT = buildClient({ name: "Corner Basket", phone: "+1 718 555 0142" });
const NEARBY_PIN = { lat: 40.701, lng: -73.95 };
const DISTANT_PIN = { lat: 40.71, lng: -73.95 };

function findReason(fields) {
  const index = createSearchIndex([STORED_CLIENT], getClientSearchFields);
  const candidate = { name: "Elm Grocers", address: "", phone: null, pin: NEARBY_PIN, ...fields };
  return findLikelyDuplicate(index, candidate)?.reason;
}

test.each(["corner basket", "The Corner Basket Inc.", "Corner Baskets", "Cornerbasket"])(
  "%s nearby is a duplicate",
  (name) => {
    expect(findReason({ name })).toBe("nearby");
  },
);

test("another name nearby is no duplicate", () => {
  expect(findReason({ name: "Corner Pharmacy" })).toBeUndefined();
});

test("another name at the same address is a duplicate", () => {
  expect(findReason({ address: "18 maple street" })).toBe("nearby");
});

test("a branch with the same name 1 km away is no duplicate", () => {
  expect(findReason({ name: "Corner Basket", pin: DISTANT_PIN })).toBeUndefined();
});

test("the same name with no pin is a duplicate", () => {
  expect(findReason({ name: "CORNER BASKET", pin: null })).toBe("sameName");
});

test("the same name with no pin is a duplicate when the phone is far from it", () => {
  const fields = { name: "Corner Basket", pin: null, phonePosition: DISTANT_PIN };
  expect(findReason(fields)).toBe("sameName");
});

test("the same phone number in another format is a duplicate at any distance", () => {
  expect(findReason({ phone: "(718) 555-0142", pin: DISTANT_PIN })).toBe("samePhone");
});

test("an empty form has no duplicate", () => {
  expect(findReason({ name: "" })).toBeUndefined();
});

test("a client is not its own duplicate", () => {
  expect(findReason({ id: STORED_CLIENT.id, name: "Corner Basket" })).toBeUndefined();
});
