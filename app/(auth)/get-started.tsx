import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { HeroScreen } from "@/components/auth/HeroScreen";
import { DeleteAccountSheet } from "@/components/data-deletion/DeleteAccountSheet";
import { Divider, ListRow, TextButton } from "@/components/ui";
import { useSession } from "@/hooks/session/use-session";
import { useSignOut } from "@/hooks/session/use-sign-out";

export default function GetStartedScreen(): ReactElement {
  const state = useSession();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  const email = state.status === "withoutCompany" ? state.account.email : "";
  return (
    <HeroScreen
      title="Set up your team"
      prompt={`Not ${email}?`}
      promptAction={{ label: "Sign out", onPress: signOut }}
    >
      <View>
        <ListRow
          title="Create a company"
          subtitle="You become its admin"
          icon="domain"
          onPress={() => router.push("/create-company")}
        />
        <Divider />
        <ListRow
          title="Join a company"
          subtitle="With an invite code"
          icon="account-group-outline"
          tone="info"
          onPress={() => router.push("/join-company")}
        />
      </View>
      <TextButton
        label="Delete my account"
        color="textSecondary"
        onPress={() => setIsDeleting(true)}
      />
      <DeleteAccountSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        title="Delete your account?"
        message="Your name, email and password are deleted. This can't be undone."
      />
    </HeroScreen>
  );
}
