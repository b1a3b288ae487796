import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { HeroScreen } from "@/components/auth/HeroScreen";
import { Divider, ListRow } from "@/components/ui";
import { useSession } from "@/hooks/session/use-session";
import { useSignOut } from "@/hooks/session/use-sign-out";

export default function GetStartedScreen(): ReactElement {
  const state = useSession();
  const signOut = useSignOut();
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
    </HeroScreen>
  );
}
