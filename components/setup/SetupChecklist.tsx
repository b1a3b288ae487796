import type { ReactElement } from "react";
import { View } from "react-native";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { AppText, Button, HeroCard, ProgressBar, StackScreen } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { useCompany } from "@/hooks/session/use-workspace";
import { useSetupProgress } from "@/hooks/setup/use-setup-progress";

import { OptionalSteps } from "./OptionalSteps";
import { SETUP_STEPS } from "./setup-steps";
import { SetupStepCard } from "./SetupStepCard";

const TITLE = "Set up your company";

export function SetupChecklist(): ReactElement {
  const { name } = useCompany();
  const { counts, doneCount, stepCount, hasOpenSteps, isLoading, error, refresh } =
    useSetupProgress();
  if (isLoading || error)
    return (
      <RecordPlaceholder title={TITLE} subject="your setup steps" error={error} refresh={refresh} />
    );
  return (
    <StackScreen
      title={TITLE}
      onRefresh={refresh}
      footer={!hasOpenSteps && <Button label="Done" onPress={goBack} />}
    >
      <HeroCard>
        <View>
          <AppText variant="label" color="onHeroAccent">
            {name}
          </AppText>
          <AppText variant="heading" color="onHero">
            {hasOpenSteps ? "Get ready for the field" : "Ready for the field"}
          </AppText>
        </View>
        <ProgressBar isOnHero label="Setup progress" progress={doneCount / stepCount} />
        <AppText variant="label" color="onHeroSecondary">
          {doneCount} of {stepCount} steps done
        </AppText>
      </HeroCard>
      {SETUP_STEPS.map((content) => (
        <SetupStepCard key={content.step} content={content} count={counts[content.step]} />
      ))}
      <OptionalSteps />
    </StackScreen>
  );
}
