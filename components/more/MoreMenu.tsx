import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";

import { ListRow, RowGroup, SectionHeader } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";

import { MENU_SECTIONS } from "./menu";

export function MoreMenu(): ReactElement {
  const { role } = useCurrentMember();
  return (
    <>
      {MENU_SECTIONS.map(({ title, items }) => {
        const visibleItems = items.filter((item) => item.roles.includes(role));
        if (visibleItems.length === 0) return null;
        return (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <RowGroup>
              {visibleItems.map((item) => (
                <ListRow
                  key={item.title}
                  aria-label={item.title}
                  title={item.title}
                  subtitle={item.subtitle}
                  icon={item.icon}
                  onPress={() => router.push(item.href)}
                />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}
