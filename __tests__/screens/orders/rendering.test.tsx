import { NEW_ORDER_ROUTE, renderOrders } from "@/__tests__/support/render-orders";
import { chooseOption, fillFields } from "@/__tests__/support/user-actions";

const mockRenderedTexts = [];

// Every part of the form renders text, so the rendered texts show which parts rendered.
jest.mock("@/components/ui/AppText", () => {
  const { AppText } = jest.requireActual("@/components/ui/AppText");
  return {
    AppText(props) {
      mockRenderedTexts.push(props.children);
      return <AppText {...props} />;
    },
  };
});

test.each(["In this order · 2", "All"])(
  "under %p, typing in a line renders only that line and the totals",
  async (view) => {
    await renderOrders({ route: NEW_ORDER_ROUTE });
    await fillFields({ "Quantity of Cold brew": "1", "Quantity of Oat bar": "1" });
    await chooseOption(view);
    mockRenderedTexts.length = 0;

    await fillFields({ "Quantity of Cold brew": "12" });

    const lineTexts = ["Cold brew", "$600.00", "$50.00 · 5%\u00A0tax", "Discount"];
    const totalTexts = ["Subtotal", "$614.40", "Tax", "$30.72", "Total", "$645.12"];
    expect(mockRenderedTexts).toEqual([...lineTexts, ...totalTexts]);
  },
);
