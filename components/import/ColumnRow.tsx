import type { ReactElement } from "react";

import { AppText, Icon, ListRow, type Option } from "@/components/ui";
import type { Schemas } from "@/types/entities";
import { joinCaption } from "@/utils/caption";

interface ColumnRowProps {
  column: Schemas["ImportColumnMatch"];
  /** The file's column, with its first value as the description. */
  source: Option | undefined;
  onPress: () => void;
}

function MatchIcon({ column, source }: Omit<ColumnRowProps, "onPress">): ReactElement {
  if (source) return <Icon name="check-circle" color="success" />;
  if (column.isRequired) return <Icon name="alert-circle-outline" color="warning" />;
  return <Icon name="minus-circle-outline" color="placeholder" />;
}

export function ColumnRow({ column, source, onPress }: ColumnRowProps): ReactElement {
  const sourceText = source
    ? joinCaption([`From “${source.label}”`, source.description])
    : `No column${column.isRequired ? " · required" : ""}`;
  return (
    <ListRow
      title={column.label}
      aria-label={`${column.label}: ${sourceText}`}
      leading={<MatchIcon column={column} source={source} />}
      onPress={onPress}
    >
      <AppText variant="caption" numberOfLines={2}>
        {sourceText}
      </AppText>
    </ListRow>
  );
}
