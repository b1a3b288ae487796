import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallButton } from "@/components/team/CallButton";
import { spacing } from "@/constants/theme";
import type { Client } from "@/types/entities";
import { hasPin } from "@/utils/client-search";

import { DirectionsButton } from "./DirectionsButton";

/** Call and directions, each only when the client has what it needs. */
export function ContactButtons({ client }: { client: Client }): ReactElement {
  const destination = hasPin(client) ? `${client.lat},${client.lng}` : client.address;
  return (
    <View style={styles.buttons}>
      {client.phone ? <CallButton name={client.name} phone={client.phone} /> : null}
      {destination ? <DirectionsButton name={client.name} destination={destination} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
});
