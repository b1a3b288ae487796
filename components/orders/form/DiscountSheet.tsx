import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button, ButtonRow, DecimalField, Sheet } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { createDecimalSchema } from "@/utils/decimal-input";
import { roundMoney } from "@/utils/money";
import { type FormLine, NO_DISCOUNT } from "@/utils/order-form";

const COMMON_DISCOUNTS = ["5.00", "10.00", "15.00", "20.00"];

const schema = z.object({ discountPct: createDecimalSchema({ min: 0, max: 100 }) });

interface DiscountFormProps {
  line: FormLine;
  onApply: (discountPct: string) => void;
}

export function DiscountSheet({
  onClose,
  ...formProps
}: DiscountFormProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen onClose={onClose} title="Discount" subtitle={formProps.line.name}>
      <DiscountForm {...formProps} />
    </Sheet>
  );
}

function DiscountForm({ line, onApply }: DiscountFormProps): ReactElement {
  const { formatPercent } = useFormatters();
  const currentPct = Number(line.discountPct);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { discountPct: currentPct > 0 ? String(currentPct) : "" },
  });
  const applyTypedDiscount = handleSubmit(({ discountPct }) => onApply(roundMoney(discountPct)));
  return (
    <>
      <ButtonRow>
        {COMMON_DISCOUNTS.map((discountPct) => (
          <Button
            key={discountPct}
            label={formatPercent(discountPct)}
            variant={Number(discountPct) === currentPct ? "primary" : "tinted"}
            size="compact"
            style={{ paddingHorizontal: 0 }}
            onPress={() => onApply(discountPct)}
          />
        ))}
      </ButtonRow>
      <DecimalField
        control={control}
        name="discountPct"
        label="Other discount"
        placeholder="0 to 100"
        unit="%"
        selectTextOnFocus
        onSubmitEditing={applyTypedDiscount}
      />
      <ButtonRow>
        {currentPct > 0 && (
          <Button label="No discount" variant="secondary" onPress={() => onApply(NO_DISCOUNT)} />
        )}
        <Button label="Apply" onPress={applyTypedDiscount} />
      </ButtonRow>
    </>
  );
}
