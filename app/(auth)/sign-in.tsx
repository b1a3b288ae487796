import { router } from "expo-router";
import type { ReactElement } from "react";

import { HeroScreen } from "@/components/auth/HeroScreen";
import { LinkPrompt } from "@/components/auth/LinkPrompt";
import { EmailField } from "@/components/forms/EmailField";
import { OnlineSubmit } from "@/components/forms/OnlineSubmit";
import { AppText, Banner, PasswordField, TextButton } from "@/components/ui";
import { useOnlineForm } from "@/hooks/forms/use-online-form";
import { useAccountActions } from "@/hooks/session/use-account-actions";
import { useSession } from "@/hooks/session/use-session";
import { describeErrorCode } from "@/services/api/error-messages";
import { signInSchema } from "@/utils/account-schemas";

export default function SignInScreen(): ReactElement {
  const state = useSession();
  const form = useOnlineForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: useAccountActions().signIn,
  });
  const signOutReason = state.status === "signedOut" ? state.reason : null;
  const isDeactivated = (form.errorCode ?? signOutReason) === "member_deactivated";

  function openWithEmail(pathname: "/forgot-password" | "/request-deletion"): void {
    router.push({ pathname, params: { email: form.getValues("email") } });
  }

  return (
    <HeroScreen
      footer={
        <LinkPrompt
          question="New here?"
          action={{ label: "Create an account", onPress: () => router.push("/create-account") }}
        />
      }
    >
      <AppText role="heading" variant="heading">
        Sign in
      </AppText>
      {signOutReason && !form.errorMessage && (
        <Banner tone="warning" message={describeErrorCode({ code: signOutReason })} />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        labelAction={{
          label: "Forgot password?",
          onPress: () => openWithEmail("/forgot-password"),
        }}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <OnlineSubmit label="Sign in" form={form} />
      {isDeactivated && (
        <TextButton
          label="Ask to delete my data"
          onPress={() => openWithEmail("/request-deletion")}
        />
      )}
    </HeroScreen>
  );
}
