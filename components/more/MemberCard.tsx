import { router } from "expo-router";
import type { ReactElement } from "react";

import { MemberHero } from "@/components/team/MemberHero";
import { Icon, Touchable } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export function MemberCard(): ReactElement {
  return (
    <Touchable aria-label="Your profile" onPress={() => router.push("/profile")}>
      <MemberHero
        member={useCurrentMember()}
        trailing={<Icon name="chevron-right" size={20} color="onHeroSecondary" />}
      />
    </Touchable>
  );
}
