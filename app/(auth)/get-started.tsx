import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { HeroScreen } from "@/components/auth/HeroScreen";
import { LinkPrompt } from "@/components/auth/LinkPrompt";
import { DeleteAccountSheet } from "@/components/data-deletion/DeleteAccountSheet";
import { AppText, Divider, ListRow, TextButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useSession } from "@/hooks/session/use-session";
import { useSignOut } from "@/hooks/session/use-sign-out";

export default function GetStartedScreen(): ReactElement {
  const state = useSession();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  const account = state.status === "withoutCompany" ? state.account : null;
  return (
    <HeroScreen
      footer={
        <View>
          <LinkPrompt
            question={`Not ${account?.email ?? "you"}?`}
            action={{ label: "Sign out", onPress: signOut }}
          />
          <TextButton
            label="Delete my account"
            color="textSecondary"
            onPress={() => setIsDeleting(true)}
          />
        </View>
      }
    >
      <AppText role="heading" variant="heading">
        Get started
      </AppText>
      <View style={{ marginVertical: -spacing.sm }}>
        <ListRow
          title="Create a company"
          subtitle="For owners. Bring your clients, products and team."
          icon="domain"
          onPress={() => router.push("/create-company")}
        />
        <Divider />
        <ListRow
          title="Join a company"
          subtitle="For reps and managers who have an invite code."
          icon="account-group-outline"
          tone="info"
          onPress={() => router.push("/join-company")}
        />
      </View>
      <DeleteAccountSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        title="Delete your account?"
        message="Your name, email and password are deleted. This can't be undone."
      />
    </HeroScreen>
  );
}
