import { type ReactElement, useState } from "react";

import { Button, Card, StackScreen } from "@/components/ui";
import { REMOVED_COMPANY_DATA } from "@/constants/data-deletion";
import { useCompany } from "@/hooks/session/use-workspace";

import { DataCategoryList } from "./DataCategoryList";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DeletionIntro } from "./DeletionIntro";

/** Replaces the request for a company's only member, who has nobody to ask. */
export function CompanyDeletion(): ReactElement {
  const company = useCompany();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StackScreen
      title="Data Deletion Request"
      footer={
        <Button label="Delete company" variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <Card>
        <DeletionIntro
          icon="domain-remove"
          title="Delete your company and account"
          message={`You're the only member of ${company.name}, so it is deleted with your account. Nothing is kept: export what you need first.`}
        />
      </Card>
      <DataCategoryList title="Deleted for good" categories={REMOVED_COMPANY_DATA} tone="danger" />
      <DeleteAccountSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete ${company.name}?`}
        message="Your account and all of the company's records and photos are deleted. This can't be undone."
      />
    </StackScreen>
  );
}
